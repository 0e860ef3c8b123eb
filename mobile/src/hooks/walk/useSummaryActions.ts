import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from 'hooks/common/useAppNavigation';
import { useExclusiveAction } from 'hooks/common/useExclusiveAction';
import { useAppDispatch, useAppSelector } from 'hooks/common/useStore';
import { useServices } from 'services/servicesContext';
import { discardWalk, saveWalk } from 'store/walk/walkCommands';
import { selectUnsavedWalk } from 'store/walk/walkSlice';
import { showToast } from 'utils/toast';

type SummaryAction = 'save' | 'discard';

interface SummaryActions {
  /** After a success it stays set while the screen closes. */
  runningAction: SummaryAction | null;
  failedAction: SummaryAction | null;
  runAction: (action: SummaryAction) => Promise<void>;
}

export function useSummaryActions(walkId: string): SummaryActions {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { haptics } = useServices();
  const { runExclusive } = useExclusiveAction();
  const [runningAction, setRunningAction] = useState<SummaryAction | null>(
    null,
  );
  const [failedAction, setFailedAction] = useState<SummaryAction | null>(null);
  const isSavedAutomatically =
    !useAppSelector((state) => selectUnsavedWalk(state, walkId)) &&
    !runningAction;

  useEffect(() => {
    if (isSavedAutomatically) navigation.popTo('Tabs');
  }, [isSavedAutomatically, navigation]);

  async function runAction(action: SummaryAction): Promise<void> {
    const isSave = action === 'save';
    const thunk = isSave ? saveWalk(walkId) : discardWalk(walkId);
    setRunningAction(action);
    setFailedAction(null);
    try {
      await dispatch(thunk);
    } catch {
      setRunningAction(null);
      setFailedAction(action);
      return;
    }
    if (isSave) {
      haptics.playPattern('success');
      showToast('success', t('walkSummary.saved'));
    }
    navigation.popTo('Tabs', isSave ? { screen: 'Recordings' } : undefined);
  }

  return {
    runningAction,
    failedAction,
    runAction: (action) => runExclusive(() => runAction(action)),
  };
}
