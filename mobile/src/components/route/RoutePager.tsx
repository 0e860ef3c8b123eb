import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { IconButton } from 'components/ui/IconButton';
import type { RoutePages } from 'hooks/route/useRouteHistory';
import { MAX_COMPACT_FONT_SCALE, SPACE } from 'theme';

export function RoutePager({
  routes,
  index,
  showRoute,
}: RoutePages): ReactElement {
  const { t } = useTranslation();
  const position = { number: index + 1, routeCount: routes.length };

  return (
    <View style={styles.pager}>
      <IconButton
        icon='chevron-back'
        colour='secondaryText'
        label={t('routePreview.previousRoute')}
        isDisabled={index === 0}
        onPress={() => showRoute(index - 1)}
      />
      <AppText
        aria-label={t('routePreview.pageLabel', position)}
        variant='detail'
        colour='secondaryText'
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.position}
      >
        {t('routePreview.page', position)}
      </AppText>
      <IconButton
        icon='chevron-forward'
        colour='secondaryText'
        label={t('routePreview.nextRoute')}
        isDisabled={index === routes.length - 1}
        onPress={() => showRoute(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch targets extend into the space around the title's first line.
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -SPACE.x2,
    marginRight: -SPACE.x4,
  },
  position: { marginHorizontal: -SPACE.x2, pointerEvents: 'none' },
});
