import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SpotIllustration } from 'components/artwork/SpotIllustration';
import { RoutePreview } from 'components/route/RoutePreview';
import { PageLayout } from 'components/ui/PageLayout';
import { StatusView } from 'components/ui/StatusView';
import { useGoBack } from 'hooks/common/useGoBack';
import { usePreviewedRoute } from 'hooks/plan/usePreviewedRoute';
import type { StackParams } from 'types/navigation';

export function RoutePreviewScreen({
  route: { params },
}: NativeStackScreenProps<StackParams, 'RoutePreview'>): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { preview, isLoading } = usePreviewedRoute(params?.favouriteId);

  if (preview) return <RoutePreview {...preview} />;
  if (isLoading) return <StatusView isLoading title={t('common.loading')} />;
  return (
    <PageLayout title={t('routePreview.missingTitle')} onBack={goBack}>
      <StatusView
        illustration={<SpotIllustration subject='search' />}
        title={t('routePreview.missing')}
        detail={t('routePreview.missingDetail')}
      />
    </PageLayout>
  );
}
