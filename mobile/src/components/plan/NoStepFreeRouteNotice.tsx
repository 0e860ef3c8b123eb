import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from 'components/ui/Notice';
import { useAreaData } from 'hooks/plan/useAreaData';
import type { Coordinate } from 'types/geo';

interface Props {
  start: Coordinate | null;
  onAllowSteps: () => void;
}

/** The server also rejects a step-free request in a region that does not record steps. */
export function NoStepFreeRouteNotice({
  start,
  onAllowSteps,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { hasWayAttributes } = useAreaData(start);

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
