import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SpotIllustration } from 'components/artwork/SpotIllustration';
import { StatusView } from 'components/ui/StatusView';

export function CrashView({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusView
      illustration={<SpotIllustration subject='error' />}
      title={t('errors.crashTitle')}
      detail={t('errors.crashDetail')}
      action={{ label: t('errors.crashAction'), onPress: onRetry }}
    />
  );
}
