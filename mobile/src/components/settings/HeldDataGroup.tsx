import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextSectionGroup } from './TextSectionGroup';

export function HeldDataGroup(): ReactElement {
  const { t } = useTranslation();
  return (
    <TextSectionGroup
      title={t('heldData.title')}
      sections={t('heldData.sections', { returnObjects: true })}
    />
  );
}
