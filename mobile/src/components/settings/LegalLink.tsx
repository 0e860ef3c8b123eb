import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from 'components/ui/ActionButton';
import { useAppNavigation } from 'hooks/common/useAppNavigation';

const TITLE_KEYS = { Terms: 'terms.title', Privacy: 'privacy.title' } as const;

export function LegalLink({
  screenName,
}: {
  screenName: keyof typeof TITLE_KEYS;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <ActionButton
      variant='link'
      label={t(TITLE_KEYS[screenName])}
      onPress={() => navigation.navigate(screenName)}
    />
  );
}
