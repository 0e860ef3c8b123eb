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
  hasNextPage: boolean;
  fetchNextPage(): unknown;
  refetch(): unknown;
}

function toPagedList<Item>(query: InfiniteQuery<Item>): PagedList<Item> {
  const loadStatus = query.data ? 'loaded' : 'loading';
  return {
    status: query.isError ? 'failed' : loadStatus,
    items: query.data?.pages.flat() ?? [],
    loadNextPage() {
      if (query.hasNextPage) query.fetchNextPage();
    },
    reloadList: () => void query.refetch(),
  };
}

export function useFavouriteList(): PagedList<FavouriteListItem> {
  return toPagedList(libraryApi.useListFavouritesInfiniteQuery());
}

export function useRecordingList(): PagedList<RecordingListItem> {
  return toPagedList(libraryApi.useListRecordingsInfiniteQuery());
}
