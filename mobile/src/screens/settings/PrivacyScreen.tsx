import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailPage } from 'components/settings/DetailPage';
import { StoredDataGroup } from 'components/settings/StoredDataGroup';
import { TextSectionGroup } from 'components/settings/TextSectionGroup';

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <DetailPage title={t('privacy.title')}>
      <StoredDataGroup />
      <TextSectionGroup
        title={t('privacy.sectionsTitle')}
        sections={t('privacy.sections', { returnObjects: true })}
      />
    </DetailPage>
  );
}
