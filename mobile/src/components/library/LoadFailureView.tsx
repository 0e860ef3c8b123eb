import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SpotIllustration } from 'components/artwork/SpotIllustration';
import { StatusView } from 'components/ui/StatusView';

interface Props {
  onRetry(): void;
}

export function LoadFailureView({ onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusView
      illustration={<SpotIllustration subject='error' />}
      title={t('library.loadFailed')}
      detail={t('library.loadFailedDetail')}
      action={{ label: t('common.tryAgain'), onPress: onRetry }}
    />
  );
}
