import { useTranslation } from 'react-i18next';

import { useAppDispatch } from 'hooks/common/useStore';
import { libraryApi } from 'store/library/libraryApi';
import { deleteFavourite } from 'store/library/libraryThunks';
import type { Route } from 'types/domain';
import { showToast } from 'utils/toast';
import { useSaveFavourite } from './useSaveFavourite';

interface RouteFavourite {
  isSaved: boolean;
  toggleFavourite(): Promise<void>;
}

export function useRouteFavourite(route: Route): RouteFavourite {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const saveRoute = useSaveFavourite();
  const { currentData: favouriteIds = [] } =
    libraryApi.useListRouteFavouriteIdsQuery(route.id);
  const isSaved = favouriteIds.length > 0;

  return {
    isSaved,
    async toggleFavourite() {
      if (!isSaved) {
        await saveRoute(route);
        return;
      }
      await Promise.all(
        favouriteIds.map((id) => dispatch(deleteFavourite(id))),
      ).then(
        () => showToast('success', t('favourites.removed')),
        () => showToast('error', t('library.deleteFailed')),
      );
    },
  };
}
