import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextSectionGroup } from './TextSectionGroup';

export function StoredDataGroup(): ReactElement {
  const { t } = useTranslation();
  return (
    <TextSectionGroup
      title={t('storedData.title')}
      sections={t('storedData.sections', { returnObjects: true })}
    />
  );
}
