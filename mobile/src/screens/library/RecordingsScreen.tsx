import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import {
  BackupNotice,
  findBackupProblem,
} from 'components/library/BackupNotice';
import { DeleteRecordingDialog } from 'components/library/DeleteRecordingDialog';
import { LibraryPage, LIST_WINDOW_SIZE } from 'components/library/LibraryPage';
import { RecordingCard } from 'components/library/RecordingCard';
import { WeekSummary } from 'components/library/WeekSummary';
import { AppText } from 'components/ui/AppText';
import { useAppNavigation } from 'hooks/common/useAppNavigation';
import { useRecordingList } from 'hooks/library/useLibraryLists';
import { useOpenRow } from 'hooks/library/useOpenRow';
import { SPACE } from 'theme';
import { groupByMonth } from 'utils/calendar';

export function RecordingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const list = useRecordingList();
  const getOpenRowProps = useOpenRow();
  const [deleteTargetId, setDeleteTargetId] = useState<string>();
  const backupProblem = findBackupProblem(list.items);

  return (
    <>
      <LibraryPage
        collection='recordings'
        list={list}
        emptyDetail={t('recordings.emptyDetail')}
        onEmptyAction={() =>
          navigation.navigate('Tabs', { screen: 'Recording' })
        }
      >
        <SectionList
          sections={groupByMonth(list.items)}
          stickySectionHeadersEnabled={false}
          contentContainerStyle={styles.list}
          windowSize={LIST_WINDOW_SIZE}
          onEndReached={list.loadNextPage}
          ListHeaderComponent={
            <View style={styles.header}>
              {backupProblem && <BackupNotice status={backupProblem} />}
              <WeekSummary />
            </View>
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
              onPress={() =>
                navigation.navigate('RecordingDetail', { recordingId: item.id })
              }
              onDelete={() => setDeleteTargetId(item.id)}
              {...getOpenRowProps(item.id)}
            />
          )}
        />
      </LibraryPage>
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
