import { useEffect, useState } from 'react';

import { libraryApi } from 'store/library/libraryApi';
import type { FavouriteListItem, RecordingListItem } from 'types/library';

export interface PagedList<Item> {
  status: 'loading' | 'failed' | 'loaded';
  items: Item[];
  loadNextPage(): void;
  reloadList(): void;
}

interface InfiniteQuery<Item> {
  data?: { pages: Item[][] };
  isError: boolean;
  isFetching: boolean;
  hasNextPage: boolean;
  fetchNextPage(): unknown;
  refetch(): unknown;
}

function usePagedList<Item>(query: InfiniteQuery<Item>): PagedList<Item> {
  const { data, isError, isFetching, hasNextPage, fetchNextPage } = query;
  const [requestedPageCount, setRequestedPageCount] = useState(1);
  const pageCount = data?.pages.length ?? 0;

  // RTK Query drops a request for the next page during a refetch, and sync causes many.
  const shouldFetch =
    pageCount < requestedPageCount && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (shouldFetch) fetchNextPage();
  }, [shouldFetch, pageCount, fetchNextPage]);

  const loadStatus = data ? 'loaded' : 'loading';
  return {
    status: isError ? 'failed' : loadStatus,
    items: data?.pages.flat() ?? [],
    loadNextPage: () => setRequestedPageCount(pageCount + 1),
    reloadList: () => void query.refetch(),
  };
}

export function useFavouriteList(): PagedList<FavouriteListItem> {
  return usePagedList(libraryApi.useListFavouritesInfiniteQuery());
}

export function useRecordingList(): PagedList<RecordingListItem> {
  return usePagedList(libraryApi.useListRecordingsInfiniteQuery());
}
