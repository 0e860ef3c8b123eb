import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import {
  BackupNotice,
  findBackupProblem,
} from 'components/library/BackupNotice';
import { FavouriteCard } from 'components/library/FavouriteCard';
import {
  DeleteFavouriteDialog,
  RenameFavouriteDialog,
} from 'components/library/FavouriteDialogs';
import { LibraryPage, LIST_WINDOW_SIZE } from 'components/library/LibraryPage';
import { ReadOnlyNotice } from 'components/library/ReadOnlyNotice';
import { useAppNavigation } from 'hooks/common/useAppNavigation';
import { useAppSelector } from 'hooks/common/useStore';
import { useFavouriteList } from 'hooks/library/useLibraryLists';
import { useListSearch } from 'hooks/library/useListSearch';
import { useOpenRow } from 'hooks/library/useOpenRow';
import { useTodayMs } from 'hooks/library/useTodayMs';
import { selectIsSubscriber } from 'store/session/sessionSlice';
import { SPACE } from 'theme';
import type { FavouriteListItem } from 'types/library';

export function FavouritesScreen(): ReactElement {
  const navigation = useAppNavigation();
  const search = useListSearch();
  const list = useFavouriteList(search.searchText);
  const isSubscriber = useAppSelector(selectIsSubscriber);
  const todayMs = useTodayMs();
  const getOpenRowProps = useOpenRow();
  const [renameTarget, setRenameTarget] = useState<FavouriteListItem>();
  const [deleteTarget, setDeleteTarget] = useState<FavouriteListItem>();

  const isReadOnly = (favourite: FavouriteListItem): boolean =>
    !isSubscriber && !favourite.isWithinFreeLimit;

  function renderNotice(): ReactElement | null {
    const backupProblem = findBackupProblem(list.items);
    if (!backupProblem && !list.items.some(isReadOnly)) return null;
    return (
      <View style={styles.notice}>
        {backupProblem ? (
          <BackupNotice status={backupProblem} />
        ) : (
          <ReadOnlyNotice />
        )}
      </View>
    );
  }

  return (
    <>
      <LibraryPage
        collection='favourites'
        list={list}
        search={search}
        onEmptyAction={() => navigation.navigate('Tabs', { screen: 'Home' })}
      >
        <FlatList
          keyboardDismissMode='on-drag'
          keyboardShouldPersistTaps='handled'
          data={list.items}
          contentContainerStyle={styles.list}
          ListHeaderComponent={renderNotice()}
          windowSize={LIST_WINDOW_SIZE}
          onEndReached={list.loadNextPage}
          renderItem={({ item }) => (
            <FavouriteCard
              favourite={item}
              isReadOnly={isReadOnly(item)}
              todayMs={todayMs}
              onPress={() =>
                navigation.navigate('RoutePreview', { favouriteId: item.id })
              }
              onRename={() => setRenameTarget(item)}
              onDelete={() => setDeleteTarget(item)}
              {...getOpenRowProps(item.id)}
            />
          )}
        />
      </LibraryPage>
      {renameTarget && (
        <RenameFavouriteDialog
          favourite={renameTarget}
          onClose={() => setRenameTarget(undefined)}
        />
      )}
      {deleteTarget && (
        <DeleteFavouriteDialog
          favourite={deleteTarget}
          onClose={() => setDeleteTarget(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: SPACE.x2, paddingBottom: SPACE.x4 },
  notice: { marginHorizontal: SPACE.x4, marginBottom: SPACE.x3 },
});
