import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailPage } from 'components/settings/DetailPage';
import { TextSectionGroup } from 'components/settings/TextSectionGroup';

export function TermsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <DetailPage title={t('terms.title')}>
      <TextSectionGroup
        sections={t('terms.sections', { returnObjects: true })}
      />
    </DetailPage>
  );
}
