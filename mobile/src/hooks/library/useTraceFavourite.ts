import { useTranslation } from 'react-i18next';

import { useAppSelector } from 'hooks/common/useStore';
import { useServices } from 'services/servicesContext';
import { selectUserId } from 'store/session/sessionSlice';
import type { RecordingWithPoints } from 'types/library';
import { createRouteFromTrace } from 'utils/routeFromTrace';
import { showToast } from 'utils/toast';
import { useRouteFavourite } from './useRouteFavourite';
import { useSaveFavourite } from './useSaveFavourite';

interface TraceFavourite {
  isSaved: boolean;
  saveAsFavourite(): Promise<void>;
}

/** Saves the line of a walk as a favourite route called `name`. */
export function useTraceFavourite(
  recording: Pick<RecordingWithPoints, 'id' | 'startedAt' | 'points'>,
  name: string,
): TraceFavourite {
  const { t } = useTranslation();
  const { computeSha256 } = useServices();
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
      if (route) await saveRoute(route);
      else showToast('error', t('favourites.walkTooShort'));
    },
  };
}
