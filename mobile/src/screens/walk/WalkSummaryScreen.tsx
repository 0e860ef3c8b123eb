import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { RecordingMapLayout } from 'components/walk/RecordingMapLayout';
import { SummaryActions } from 'components/walk/SummaryActions';
import { SummaryNotices } from 'components/walk/SummaryNotices';
import { WalkReport } from 'components/walk/WalkReport';
import { useSummaryWalk } from 'hooks/walk/useSummaryWalk';
import type { StackParams } from 'types/navigation';

export function WalkSummaryScreen({
  route: { params },
}: NativeStackScreenProps<StackParams, 'WalkSummary'>): ReactElement | null {
  const walk = useSummaryWalk(params.walkId);
  if (!walk) return null;

  const { recording } = walk;
  return (
    <RecordingMapLayout
      recording={recording}
      footer={<SummaryActions walk={walk} />}
    >
      <WalkReport recording={recording}>
        <SummaryNotices walk={walk} />
      </WalkReport>
    </RecordingMapLayout>
  );
}
