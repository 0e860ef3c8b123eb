import { useTranslation } from 'react-i18next';

import { FREE_MAX_FAVOURITE_COUNT } from 'constants/limits';
import { getWallpaper } from 'constants/wallpapers';
import { useFormat } from 'hooks/common/useFormat';
import type { LockedAction } from 'types/navigation';
import { joinQuantity } from 'utils/format';

/** Says which action led to the Paywall (`reason`), or that it is now done (`resumed`). */
export function useLockedActionText(
  action: LockedAction | undefined,
  stage: 'reason' | 'resumed',
): string | null {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();

  switch (action?.type) {
    case 'distance':
      return t(`paywall.${stage}.distance`, {
        distance: joinQuantity(formatDistance(action.requestedKm)),
      });
    case 'favourite':
      return t(`paywall.${stage}.favourite`, {
        maxCount: FREE_MAX_FAVOURITE_COUNT,
        name: action.route.name,
      });
    case 'wallpaper':
      return t(`paywall.${stage}.wallpaper`, {
        name: t(getWallpaper(action.wallpaperId).nameKey),
      });
    default:
      return null;
  }
}
