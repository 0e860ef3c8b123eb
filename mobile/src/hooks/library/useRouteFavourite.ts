import { useTranslation } from 'react-i18next';

import { FREE_MAX_FAVOURITE_COUNT } from 'constants/limits';
import { useAppDispatch, useAppSelector } from 'hooks/common/useStore';
import { libraryApi } from 'store/library/libraryApi';
import { selectFavouriteCount } from 'store/library/librarySlice';
import { deleteFavourite } from 'store/library/libraryThunks';
import { selectIsSubscriber } from 'store/session/sessionSlice';
import { showToast } from 'utils/toast';

interface RouteFavourite {
  isSaved: boolean;
  /** True if the free limit would prevent saving the route again. */
  isRemovalFinal: boolean;
  /** Rejects if the deletion fails. */
  removeFavourite(): Promise<void>;
}

export function useRouteFavourite(routeId: string): RouteFavourite {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isSubscriber = useAppSelector(selectIsSubscriber);
  const favouriteCount = useAppSelector(selectFavouriteCount);
  const { currentData: favouriteIds = [] } =
    libraryApi.useListRouteFavouriteIdsQuery(routeId);
  const isSaved = favouriteIds.length > 0;

  async function removeFavourite(): Promise<void> {
    await Promise.all(favouriteIds.map((id) => dispatch(deleteFavourite(id))));
    showToast('success', t('favourites.removed'));
  }

  return {
    isSaved,
    isRemovalFinal:
      isSaved && !isSubscriber && favouriteCount > FREE_MAX_FAVOURITE_COUNT,
    removeFavourite,
  };
}
