import { addAccountListeners } from './account/accountListeners';
import { addHistoryListeners } from './history/historyListeners';
import { addLibraryListeners } from './library/libraryListeners';
import { addLocationListeners } from './location/locationListeners';
import { addMapMatchingListeners } from './mapMatching/mapMatchingListeners';
import { addMapOrientationListeners } from './mapOrientation/mapOrientationListeners';
import { addOfflineMapListeners } from './offline/offlineMapListeners';
import { addPlanListeners } from './plan/planListeners';
import { addPushListeners } from './push/pushListeners';
import { addSessionListeners } from './session/sessionListeners';
import { addSubscriptionListeners } from './subscription/subscriptionListeners';
import type { StartListening } from './types';
import { addWalkListeners } from './walk/walkListeners';
import { addWidgetListeners } from './widget/widgetListeners';

export function addListeners(startListening: StartListening): void {
  addAccountListeners(startListening);
  addHistoryListeners(startListening);
  addLibraryListeners(startListening);
  addLocationListeners(startListening);
  addMapMatchingListeners(startListening);
  addMapOrientationListeners(startListening);
  addOfflineMapListeners(startListening);
  addPlanListeners(startListening);
  addPushListeners(startListening);
  addSessionListeners(startListening);
  addSubscriptionListeners(startListening);
  addWidgetListeners(startListening);
  addWalkListeners(startListening);
}
