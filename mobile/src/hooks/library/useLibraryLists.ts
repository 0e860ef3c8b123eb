import { useEffect, useState } from 'react';

import { libraryApi } from 'store/library/libraryApi';
import type { FavouriteListItem, RecordingListItem } from 'types/library';

export interface PagedList<Item> {
  status: 'loading' | 'failed' | 'loaded';
  items: Item[];
  /** The text that `items` match. Both lag while a new search runs. */
  searchText: string;
  loadNextPage(): void;
  reloadList(): void;
}

interface InfiniteQuery<Item> {
  data?: { pages: Item[][] };
  currentData?: unknown;
  isError: boolean;
  isFetching: boolean;
  hasNextPage: boolean;
  fetchNextPage(): unknown;
  refetch(): unknown;
}

function usePagedList<Item>(
  query: InfiniteQuery<Item>,
  searchText: string,
): PagedList<Item> {
  const { data, isError, isFetching, hasNextPage, fetchNextPage } = query;
  const [requestedPageCount, setRequestedPageCount] = useState(1);
  const [loadedText, setLoadedText] = useState(searchText);
  if (query.currentData && loadedText !== searchText) {
    setLoadedText(searchText);
    setRequestedPageCount(1);
  }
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
    searchText: loadedText,
    loadNextPage: () => setRequestedPageCount(pageCount + 1),
    reloadList: () => void query.refetch(),
  };
}

export function useFavouriteList(
  searchText: string,
): PagedList<FavouriteListItem> {
  return usePagedList(
    libraryApi.useListFavouritesInfiniteQuery(searchText),
    searchText,
  );
}

export function useRecordingList(
  searchText: string,
): PagedList<RecordingListItem> {
  return usePagedList(
    libraryApi.useListRecordingsInfiniteQuery(searchText),
    searchText,
  );
}
