import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from 'components/ui/Notice';
import { useWalkOptions } from 'hooks/plan/useWalkOptions';

interface Props {
  onAllowSteps: () => void;
}

/** The server also refuses a step-free walk in a region that has no data on steps. */
export function NoStepFreeRouteNotice({ onAllowSteps }: Props): ReactElement {
  const { t } = useTranslation();
  const { hasWayAttributes } = useWalkOptions();

  return (
    <Notice
      tone='caution'
      title={t(
        hasWayAttributes
          ? 'generation.noStepFreeRoute'
          : 'generation.noStepData',
      )}
      detail={hasWayAttributes ? undefined : t('generation.noStepDataDetail')}
      action={{ label: t('generation.allowSteps'), onPress: onAllowSteps }}
    />
  );
}
