import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo, useState } from 'react';

import { libraryApi } from 'store/library/libraryApi';
import type { StoredFavourite } from 'types/library';

/**
 * Reads the local copy, whose route takes the favourite's name. The copy stays
 * available after a deletion, so that an open preview can save it again.
 */
export function useFavourite(favouriteId: string | undefined): {
  favourite: StoredFavourite | undefined;
  isLoading: boolean;
} {
  const { currentData, isFetching } = libraryApi.useGetFavouriteQuery(
    favouriteId ?? skipToken,
  );
  const [lastLoaded, setLastLoaded] = useState<StoredFavourite>();
  if (currentData && currentData !== lastLoaded) setLastLoaded(currentData);

  const favourite = useMemo(
    () =>
      lastLoaded && lastLoaded.id === favouriteId
        ? {
            ...lastLoaded,
            route: { ...lastLoaded.route, name: lastLoaded.name },
          }
        : undefined,
    [favouriteId, lastLoaded],
  );
  return { favourite, isLoading: isFetching && !favourite };
}
