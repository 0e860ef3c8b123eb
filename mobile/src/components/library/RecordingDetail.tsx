import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from 'components/ui/IconButton';
import { Notice } from 'components/ui/Notice';
import { RecordingMapLayout } from 'components/walk/RecordingMapLayout';
import { WalkReport } from 'components/walk/WalkReport';
import type { LocalRecording } from 'database/library/recordingRepository';
import { useNewStreets } from 'hooks/history/useNewStreets';
import { useGpxExport } from 'hooks/library/useGpxExport';
import { useServices } from 'services/servicesContext';
import { historyApi } from 'store/history/historyApi';
import type { RecordingPoint } from 'types/domain';
import { getWalkTitle } from 'utils/walk/recordingText';
import { BackupNotice, findBackupProblem } from './BackupNotice';
import type { NoteDraft } from './NoteDialog';
import { RecordingActions } from './RecordingActions';

interface Props {
  local: LocalRecording;
  /** Null until the trace has downloaded. */
  points: RecordingPoint[] | null;
  onRename(): void;
  onEditNote(note: NoteDraft): void;
}

const NO_POINTS: RecordingPoint[] = [];

export function RecordingDetail({
  local,
  points,
  onRename,
  onEditNote,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { generateId } = useServices();
  const { exportRecording } = useGpxExport();

  const hasTrace = points !== null;
  const backupProblem = findBackupProblem([local]);
  const notes = local.recording.notes.filter((note) => note.deletedAt === null);
  const recording = { ...local.recording, notes, points: points ?? NO_POINTS };
  const newStreets = useNewStreets(recording);
  const { data: routeFacts = null } = historyApi.useGetRouteFactsQuery(
    recording.id,
  );

  return (
    <RecordingMapLayout
      recording={recording}
      mapContent={{ newStretches: newStreets?.lines }}
      corner={
        hasTrace && (
          <IconButton
            variant='floating'
            icon='share-outline'
            label={t('routePreview.export')}
            onPress={() => exportRecording(recording, getWalkTitle(recording))}
          />
        )
      }
      footer={
        <RecordingActions
          recording={recording}
          hasTrace={hasTrace}
          onAddNote={() =>
            onEditNote({
              id: generateId(),
              recordingId: recording.id,
              text: '',
            })
          }
        />
      }
    >
      <WalkReport
        recording={recording}
        newStreets={newStreets}
        routeFacts={routeFacts}
        onRename={hasTrace ? onRename : undefined}
        onNotePress={hasTrace ? onEditNote : undefined}
      >
        {backupProblem && <BackupNotice status={backupProblem} />}
        {!hasTrace && (
          <Notice
            tone='info'
            icon='cloud-download-outline'
            title={t('recordings.traceMissing')}
            detail={t('recordings.traceMissingDetail')}
          />
        )}
      </WalkReport>
    </RecordingMapLayout>
  );
}
