import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { EverywhereCard } from 'components/history/EverywhereCard';
import { ProgressCard } from 'components/history/ProgressCard';
import {
  BackupNotice,
  findBackupProblem,
} from 'components/library/BackupNotice';
import { DeleteRecordingDialog } from 'components/library/DeleteRecordingDialog';
import { LibraryPage, LIST_WINDOW_SIZE } from 'components/library/LibraryPage';
import { RecordingCard } from 'components/library/RecordingCard';
import {
  RenameRecordingDialog,
  type RenameTarget,
} from 'components/library/RenameWalkDialog';
import { AppText } from 'components/ui/AppText';
import { IconButton } from 'components/ui/IconButton';
import { useAppNavigation } from 'hooks/common/useAppNavigation';
import { useRecordingList } from 'hooks/library/useLibraryLists';
import { useListSearch } from 'hooks/library/useListSearch';
import { useOpenRow } from 'hooks/library/useOpenRow';
import { useTodayMs } from 'hooks/library/useTodayMs';
import { SPACE } from 'theme';
import { groupByMonth } from 'utils/calendar';

/** The two cards above the rows fill most of the screen. */
const INITIAL_ROW_COUNT = 4;

export function RecordingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const search = useListSearch();
  const list = useRecordingList(search.searchText);
  const todayMs = useTodayMs();
  const getOpenRowProps = useOpenRow();
  const [renameTarget, setRenameTarget] = useState<RenameTarget>();
  const [deleteTargetId, setDeleteTargetId] = useState<string>();
  const backupProblem = findBackupProblem(list.items);

  return (
    <>
      <LibraryPage
        collection='recordings'
        list={list}
        search={search}
        headerActions={
          <IconButton
            icon='download-outline'
            label={t('gpxImport.open')}
            onPress={() => navigation.navigate('Import')}
          />
        }
        emptyDetail={t('recordings.emptyDetail')}
        onEmptyAction={() =>
          navigation.navigate('Tabs', { screen: 'Recording' })
        }
      >
        <SectionList
          sections={groupByMonth(list.items)}
          keyboardDismissMode='on-drag'
          keyboardShouldPersistTaps='handled'
          initialNumToRender={INITIAL_ROW_COUNT}
          stickySectionHeadersEnabled={false}
          contentContainerStyle={styles.list}
          windowSize={LIST_WINDOW_SIZE}
          onEndReached={list.loadNextPage}
          ListHeaderComponent={
            search.inputText === null ? (
              <View style={styles.header}>
                {backupProblem && <BackupNotice status={backupProblem} />}
                <ProgressCard todayMs={todayMs} />
                <EverywhereCard />
              </View>
            ) : null
          }
          renderSectionHeader={({ section }) => (
            <AppText
              role='heading'
              variant='detailBold'
              colour='secondaryText'
              style={styles.month}
            >
              {section.title}
            </AppText>
          )}
          renderItem={({ item }) => (
            <RecordingCard
              recording={item}
              todayMs={todayMs}
              onPress={() =>
                navigation.navigate('RecordingDetail', { recordingId: item.id })
              }
              onRename={(title) => setRenameTarget({ id: item.id, title })}
              onDelete={() => setDeleteTargetId(item.id)}
              {...getOpenRowProps(item.id)}
            />
          )}
        />
      </LibraryPage>
      {renameTarget && (
        <RenameRecordingDialog
          target={renameTarget}
          onClose={() => setRenameTarget(undefined)}
        />
      )}
      {deleteTargetId && (
        <DeleteRecordingDialog
          recordingId={deleteTargetId}
          onClose={() => setDeleteTargetId(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: SPACE.x2, paddingBottom: SPACE.x4 },
  header: { gap: SPACE.x3, marginHorizontal: SPACE.x4, marginBottom: SPACE.x3 },
  month: { marginHorizontal: SPACE.side, marginVertical: SPACE.x2 },
});
