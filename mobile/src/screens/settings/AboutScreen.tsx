import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { WendLogo } from 'components/artwork/WendLogo';
import { ActionRow } from 'components/settings/ActionRow';
import { DetailPage } from 'components/settings/DetailPage';
import { StoredDataGroup } from 'components/settings/StoredDataGroup';
import { RowGroup } from 'components/settings/RowGroup';
import { AppText } from 'components/ui/AppText';
import {
  ELEVATION_CREDITS_URL,
  GEONAMES_URL,
  MAPBOX_CREDITS_URL,
  OPENSTREETMAP_COPYRIGHT_URL,
  OPENSTREETMAP_FEEDBACK_URL,
} from 'constants/links';
import { useAppNavigation } from 'hooks/common/useAppNavigation';
import { SPACE } from 'theme';
import { openLink } from 'utils/openLink';

const CREDITS = [
  {
    name: 'openStreetMap',
    icon: 'trail-sign',
    url: OPENSTREETMAP_COPYRIGHT_URL,
  },
  { name: 'mapbox', icon: 'map', url: MAPBOX_CREDITS_URL },
  { name: 'geoNames', icon: 'business', url: GEONAMES_URL },
  { name: 'elevation', icon: 'trending-up', url: ELEVATION_CREDITS_URL },
  { name: 'improveMap', icon: 'create', url: OPENSTREETMAP_FEEDBACK_URL },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <DetailPage title={t('about.title')}>
      <View style={styles.identity}>
        <WendLogo size={72} />
        <AppText variant='detail' colour='secondaryText'>
          {t('about.version', { version: Constants.expoConfig?.version ?? '' })}
        </AppText>
      </View>
      <RowGroup title={t('about.credits')}>
        {CREDITS.map(({ name, icon, url }) => (
          <ActionRow
            key={name}
            icon={icon}
            title={t(`about.${name}`)}
            detail={t(`about.${name}Detail`)}
            destination='website'
            onPress={() => openLink(url)}
          />
        ))}
      </RowGroup>
      <StoredDataGroup />
      <RowGroup title={t('about.legal')}>
        <ActionRow
          icon='shield-checkmark'
          title={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ActionRow
          icon='document-text'
          title={t('terms.title')}
          onPress={() => navigation.navigate('Terms')}
        />
      </RowGroup>
    </DetailPage>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACE.x2 },
});
