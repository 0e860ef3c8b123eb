import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SpotIllustration } from 'components/artwork/SpotIllustration';
import { AppText } from 'components/ui/AppText';
import { Icon } from 'components/ui/Icon';
import { IconButton } from 'components/ui/IconButton';
import { PageLayout } from 'components/ui/PageLayout';
import { StatusView } from 'components/ui/StatusView';
import { useAppSelector } from 'hooks/common/useStore';
import type { PagedList } from 'hooks/library/useLibraryLists';
import type { ListSearch } from 'hooks/library/useListSearch';
import { selectIsOnline } from 'store/device/deviceSlice';
import { selectLibrarySummary } from 'store/library/librarySlice';
import { SPACE } from 'theme';
import { LoadFailureView } from './LoadFailureView';
import { SearchBar } from './SearchBar';

/** In screen heights. The default of 21 mounts over a hundred swipeable rows; at 3 a fast scroll can stall. */
export const LIST_WINDOW_SIZE = 7;

interface Props extends PropsWithChildren {
  collection: 'favourites' | 'recordings';
  list: PagedList<unknown>;
  search: ListSearch;
  /** Icon buttons after the search button. */
  headerActions?: ReactNode;
  emptyDetail?: string;
  onEmptyAction(): void;
}

function BackupSummary({
  collection,
}: Pick<Props, 'collection'>): ReactElement | null {
  const { t } = useTranslation();
  const counts = useAppSelector(selectLibrarySummary)?.[collection];
  if (!counts?.itemCount) return null;

  const { itemCount, unsyncedCount } = counts;
  const items = t(`${collection}.count`, { count: itemCount });
  const isBackedUp = unsyncedCount === 0;
  return (
    <View style={styles.summary}>
      <Icon
        name={isBackedUp ? 'cloud-done-outline' : 'cloud-offline-outline'}
        size={16}
        colour={isBackedUp ? 'secondaryText' : 'caution'}
      />
      <AppText variant='detail' colour='secondaryText' style={styles.text}>
        {isBackedUp
          ? t(`${collection}.summaryBackedUp`, { items })
          : t('library.summaryUnsynced', { items, unsyncedCount })}
      </AppText>
    </View>
  );
}

/** The frame of both lists. Shows `children` once `list` has items. */
export function LibraryPage({
  collection,
  list,
  search,
  headerActions,
  emptyDetail,
  onEmptyAction,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const isLoaded = list.status === 'loaded';
  const isEmpty = list.items.length === 0;
  const isSearchOpen = search.inputText !== null;
  const isLibraryEmpty = isLoaded && isEmpty && !list.searchText;
  const isOnline = useAppSelector(selectIsOnline);
  const hasPulled = useAppSelector(
    (state) => selectLibrarySummary(state)?.[collection].hasPulled,
  );
  return (
    <PageLayout
      title={t(`${collection}.title`)}
      subtitle={<BackupSummary collection={collection} />}
      actions={
        <>
          {!isEmpty && !isSearchOpen && (
            <IconButton
              icon='search'
              label={t(`${collection}.search`)}
              onPress={() => search.setInputText('')}
            />
          )}
          {headerActions}
        </>
      }
    >
      {isSearchOpen && (
        <SearchBar label={t(`${collection}.search`)} search={search} />
      )}
      {list.status === 'loading' && (
        <StatusView isLoading title={t('common.loading')} />
      )}
      {list.status === 'failed' && (
        <LoadFailureView onRetry={list.reloadList} />
      )}
      {isLoaded && isEmpty && !isLibraryEmpty && (
        <StatusView
          illustration={<SpotIllustration subject='search' />}
          title={t('library.noResults', { text: list.searchText })}
          detail={t(`${collection}.noResultsDetail`)}
        />
      )}
      {isLibraryEmpty && !hasPulled && (
        <StatusView
          isLoading={isOnline}
          illustration={<SpotIllustration subject={collection} />}
          title={t(`${collection}.firstSync`)}
          detail={t('library.firstSyncDetail')}
        />
      )}
      {isLibraryEmpty && hasPulled && (
        <StatusView
          illustration={<SpotIllustration subject={collection} />}
          title={t(`${collection}.empty`)}
          detail={emptyDetail}
          action={{
            label: t(`${collection}.emptyAction`),
            onPress: onEmptyAction,
          }}
        />
      )}
      {isLoaded && !isEmpty && children}
    </PageLayout>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACE.x2 },
  text: { flex: 1 },
});
