import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { Icon } from 'components/ui/Icon';
import { useHasOfflineMap } from 'hooks/offline/useHasOfflineMap';
import { SPACE } from 'theme';
import type { MappedRoute } from 'utils/offlineMapKey';

/** Renders nothing until the route's offline map is on the phone. */
export function OfflineReadyLabel({
  route,
}: {
  route: MappedRoute;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!useHasOfflineMap(route)) return null;
  return (
    <View style={styles.row}>
      <Icon name='arrow-down-circle' size={16} colour='action' />
      <AppText variant='detailBold' colour='action' style={styles.text}>
        {t('offlineMap.ready')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.x1 },
  text: { flexShrink: 1 },
});
