import { useTranslation } from 'react-i18next';

import { useAppNavigation } from 'hooks/common/useAppNavigation';
import { useAppDispatch } from 'hooks/common/useStore';
import { useServices } from 'services/servicesContext';
import { saveFavourite } from 'store/library/libraryThunks';
import type { Route } from 'types/domain';
import { showToast } from 'utils/toast';

/** The returned function resolves to whether `route` is a favourite now, and opens the Paywall at the free limit. */
export function useSaveFavourite(): (route: Route) => Promise<boolean> {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();

  return async (route) => {
    const result = await dispatch(
      saveFavourite({ route, name: route.name }),
    ).catch(() => 'failed' as const);

    if (result === 'saved') {
      haptics.playPattern('success');
      showToast('success', t('favourites.saved'));
    } else if (result === 'limitReached') {
      navigation.navigate('Paywall', {
        lockedAction: { type: 'favourite', route },
      });
    } else {
      showToast('error', t('errors.saveFailed'));
    }
    return result === 'saved';
  };
}
