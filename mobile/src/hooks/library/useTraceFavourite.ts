import { useTranslation } from 'react-i18next';

import { useAppNavigation } from 'hooks/common/useAppNavigation';
import { useAppSelector } from 'hooks/common/useStore';
import { useServices } from 'services/servicesContext';
import { selectUserId } from 'store/session/sessionSlice';
import type { RecordingWithPoints } from 'types/library';
import { buildTraceLine, createRouteFromTrace } from 'utils/routeFromTrace';
import { showToast } from 'utils/toast';
import { useRouteFavourite } from './useRouteFavourite';
import { useSaveFavourite } from './useSaveFavourite';

interface TraceFavourite {
  isSaved: boolean;
  saveAsFavourite(): Promise<void>;
}

/** Saves the line of a walk as a favourite route called `name`. A line that differs from the trace is shown first. */
export function useTraceFavourite(
  recording: RecordingWithPoints,
  name: string,
): TraceFavourite {
  const { t } = useTranslation();
  const { computeSha256 } = useServices();
  const navigation = useAppNavigation();
  const userId = useAppSelector(selectUserId);
  const saveRoute = useSaveFavourite();
  const { isSaved } = useRouteFavourite(recording.id);

  return {
    isSaved,
    async saveAsFavourite() {
      if (!userId) return;
      const route = await createRouteFromTrace({
        recording: { ...recording, userId },
        name,
        computeSha256,
      });
      if (!route) return showToast('error', t('favourites.walkTooShort'));
      const { droppedLengthM, straightLengthM } = buildTraceLine(
        recording.points,
      );
      if (droppedLengthM > 0 || straightLengthM > 0) {
        navigation.navigate('FavouriteLine', { route, recording });
      } else {
        await saveRoute(route);
      }
    },
  };
}
