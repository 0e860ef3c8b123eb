import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FREE_MAX_FAVOURITE_COUNT } from 'constants/limits';
import type { DeletedFavourite } from 'database/library/favouriteRepository';
import { useAppNavigation } from 'hooks/common/useAppNavigation';
import { useAppDispatch, useAppSelector } from 'hooks/common/useStore';
import { libraryApi } from 'store/library/libraryApi';
import { selectFavouriteCount } from 'store/library/librarySlice';
import { deleteFavourite, restoreFavourite } from 'store/library/libraryThunks';
import { selectIsSubscriber } from 'store/session/sessionSlice';
import type { Geometry } from 'types/geo';
import { showToast } from 'utils/toast';

interface RouteFavourite {
  isSaved: boolean;
  /** True if the free limit would prevent saving the route again. */
  isRemovalFinal: boolean;
  /** Offers Undo unless the removal is final. Rejects if the deletion fails. */
  removeFavourite(): Promise<void>;
  /** Set after `removeFavourite`: restores the favourite with its name and dates. */
  undoRemoval: (() => void) | undefined;
}

/** With `geometry`, `undoRemoval` is set only if the removed favourite has that line and direction. */
export function useRouteFavourite(
  routeId: string,
  geometry?: Geometry,
): RouteFavourite {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isSubscriber = useAppSelector(selectIsSubscriber);
  const favouriteCount = useAppSelector(selectFavouriteCount);
  const { currentData: favouriteIds = [] } =
    libraryApi.useListRouteFavouriteIdsQuery(routeId);
  const [removedFavourites, setRemovedFavourites] = useState<
    DeletedFavourite[]
  >([]);
  const isSaved = favouriteIds.length > 0;
  const isRemovalFinal =
    isSaved && !isSubscriber && favouriteCount > FREE_MAX_FAVOURITE_COUNT;

  async function restoreFavourites(
    favourites: DeletedFavourite[],
  ): Promise<void> {
    const results = await Promise.all(
      favourites.map((favourite) => dispatch(restoreFavourite(favourite))),
    ).catch(() => null);

    if (!results) {
      showToast('error', t('errors.saveFailed'));
    } else if (results.includes('saved')) {
      showToast('success', t('favourites.restored'));
    } else {
      const [{ route, row }] = favourites;
      navigation.navigate('Paywall', {
        lockedAction: {
          type: 'favourite',
          route: { ...route, name: row.name },
        },
      });
    }
  }

  async function removeFavourite(): Promise<void> {
    const results = await Promise.all(
      favouriteIds.map((id) => dispatch(deleteFavourite(id))),
    );
    const favourites = results.filter((favourite) => favourite !== null);
    setRemovedFavourites(favourites);
    const undoAction = {
      label: t('favourites.undo'),
      onPress: () => void restoreFavourites(favourites),
    };
    const canUndo = favourites.length > 0 && !isRemovalFinal;
    showToast(
      'success',
      t('favourites.removed'),
      canUndo ? undoAction : undefined,
    );
  }

  const removedRoute = removedFavourites.at(0)?.route;
  const canRestore =
    removedRoute?.id === routeId &&
    (!geometry || String(geometry) === String(removedRoute.geometry));

  return {
    isSaved,
    isRemovalFinal,
    removeFavourite,
    undoRemoval: canRestore
      ? () => void restoreFavourites(removedFavourites)
      : undefined,
  };
}
