import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from 'components/ui/Notice';
import { RecordingMapLayout } from 'components/walk/RecordingMapLayout';
import { SummaryActions } from 'components/walk/SummaryActions';
import { WalkReport } from 'components/walk/WalkReport';
import { useSummaryWalk } from 'hooks/walk/useSummaryWalk';
import type { StackParams } from 'types/navigation';

export function WalkSummaryScreen({
  route: { params },
}: NativeStackScreenProps<StackParams, 'WalkSummary'>): ReactElement | null {
  const { t } = useTranslation();
  const walk = useSummaryWalk(params.walkId);
  if (!walk) return null;

  const { recording, ending } = walk;
  return (
    <RecordingMapLayout
      recording={recording}
      footer={<SummaryActions recording={recording} />}
    >
      <WalkReport recording={recording}>
        {ending !== 'user' && (
          <Notice
            tone='info'
            title={t(`walkSummary.${ending}.title`)}
            detail={t(`walkSummary.${ending}.detail`)}
          />
        )}
        {recording.distanceKm === 0 && (
          <Notice
            tone='caution'
            title={t('walkSummary.noMovement.title')}
            detail={t('walkSummary.noMovement.detail')}
          />
        )}
      </WalkReport>
    </RecordingMapLayout>
  );
}
