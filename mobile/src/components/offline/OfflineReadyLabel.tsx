import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { Icon } from 'components/ui/Icon';
import { useAppSelector } from 'hooks/common/useStore';
import { libraryApi } from 'store/library/libraryApi';
import { selectIsFavouriteOffline } from 'store/offline/offlineMapsSlice';
import { SPACE } from 'theme';

/** Renders nothing until the route is a favourite whose offline map is on the phone. */
export function OfflineReadyLabel({
  routeId,
}: {
  routeId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const { currentData: favouriteIds = [] } =
    libraryApi.useListRouteFavouriteIdsQuery(routeId);
  const isReady = useAppSelector((state) =>
    favouriteIds.some((id) => selectIsFavouriteOffline(state, id)),
  );
  if (!isReady) return null;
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
