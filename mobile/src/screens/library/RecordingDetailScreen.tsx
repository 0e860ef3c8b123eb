import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SpotIllustration } from 'components/artwork/SpotIllustration';
import { LoadFailureView } from 'components/library/LoadFailureView';
import { NoteDialog, type NoteDraft } from 'components/library/NoteDialog';
import { RecordingDetail } from 'components/library/RecordingDetail';
import {
  RenameRecordingDialog,
  type RenameTarget,
} from 'components/library/RenameWalkDialog';
import { PageLayout } from 'components/ui/PageLayout';
import { StatusView } from 'components/ui/StatusView';
import { useGoBack } from 'hooks/common/useGoBack';
import { useRecordingDetail } from 'hooks/library/useRecordingDetail';
import type { StackParams } from 'types/navigation';
import { getWalkTitle } from 'utils/walk/recordingText';

export function RecordingDetailScreen({
  route: { params },
}: NativeStackScreenProps<StackParams, 'RecordingDetail'>): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const detail = useRecordingDetail(params.recordingId);
  const [noteDraft, setNoteDraft] = useState<NoteDraft>();
  const [renameTarget, setRenameTarget] = useState<RenameTarget>();

  function renderContent(): ReactElement {
    if (detail.status === 'loaded') {
      return (
        <RecordingDetail
          local={detail.local}
          points={detail.points}
          onRename={() =>
            setRenameTarget({
              id: params.recordingId,
              title: getWalkTitle(detail.local.recording),
            })
          }
          onEditNote={setNoteDraft}
        />
      );
    }
    return (
      <PageLayout title={t('recordings.detailTitle')} onBack={goBack}>
        {detail.status === 'loading' && (
          <StatusView isLoading title={t('common.loading')} />
        )}
        {detail.status === 'failed' && (
          <LoadFailureView onRetry={detail.reloadRecording} />
        )}
        {detail.status === 'deleted' && (
          <StatusView
            illustration={<SpotIllustration subject='search' />}
            title={t('recordings.deleted')}
            action={{ label: t('recordings.backToList'), onPress: goBack }}
          />
        )}
      </PageLayout>
    );
  }

  return (
    <>
      {renderContent()}
      {/* Outside the content, so that a change of status keeps the typed text. */}
      {noteDraft && (
        <NoteDialog
          note={noteDraft}
          isRecordingDeleted={detail.status === 'deleted'}
          onClose={() => setNoteDraft(undefined)}
        />
      )}
      {renameTarget && (
        <RenameRecordingDialog
          target={renameTarget}
          onClose={() => setRenameTarget(undefined)}
        />
      )}
    </>
  );
}
