import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from 'components/ui/Notice';
import type { Route } from 'types/domain';

/** Says which of the chosen categories the route lacks. */
export function CategoryNotice({
  route: { hasPreferenceMatch, missingCategories },
}: {
  route: Route;
}): ReactElement | null {
  const { t } = useTranslation();

  if (!hasPreferenceMatch) {
    return (
      <Notice
        tone='info'
        title={t('routePreview.noMatch')}
        detail={t('routePreview.noMatchDetail')}
      />
    );
  }
  if (!missingCategories?.length) return null;
  const categories = missingCategories
    .map((category) => t(`categories.plural.${category}`))
    .join(', ');
  return (
    <Notice
      tone='info'
      title={t('routePreview.missingCategories', { categories })}
    />
  );
}
