import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useMemo, useState, type ReactElement } from 'react';

import { RenameWalkDialog } from 'components/library/RenameWalkDialog';
import { RecordingMapLayout } from 'components/walk/RecordingMapLayout';
import { SummaryActions } from 'components/walk/SummaryActions';
import { SummaryNotices } from 'components/walk/SummaryNotices';
import { WalkReport } from 'components/walk/WalkReport';
import { useAppDispatch } from 'hooks/common/useStore';
import { useNewStreets } from 'hooks/history/useNewStreets';
import { useSummaryWalk } from 'hooks/walk/useSummaryWalk';
import { renameWalk } from 'store/walk/walkCommands';
import type { StackParams } from 'types/navigation';
import { findRouteFacts } from 'utils/history/routeFacts';
import { getWalkTitle } from 'utils/walk/recordingText';
import type { UnsavedWalk } from 'walk/snapshot';

function WalkSummary({ walk }: { walk: UnsavedWalk }): ReactElement {
  const dispatch = useAppDispatch();
  const { recording, route } = walk;
  const newStreets = useNewStreets(recording);
  const routeFacts = useMemo(
    () => route && findRouteFacts(route, recording),
    [route, recording],
  );
  const [isRenaming, setIsRenaming] = useState(false);

  return (
    <>
      <RecordingMapLayout
        recording={recording}
        mapContent={{ newStretches: newStreets?.lines }}
        footer={<SummaryActions walk={walk} />}
      >
        <WalkReport
          recording={recording}
          newStreets={newStreets}
          routeFacts={routeFacts}
          onRename={() => setIsRenaming(true)}
        >
          <SummaryNotices walk={walk} />
        </WalkReport>
      </RecordingMapLayout>
      {isRenaming && (
        <RenameWalkDialog
          currentTitle={getWalkTitle(recording)}
          onRename={(name) => dispatch(renameWalk(recording.id, name))}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}

export function WalkSummaryScreen({
  route: { params },
}: NativeStackScreenProps<StackParams, 'WalkSummary'>): ReactElement | null {
  const walk = useSummaryWalk(params.walkId);
  return walk ? <WalkSummary walk={walk} /> : null;
}
