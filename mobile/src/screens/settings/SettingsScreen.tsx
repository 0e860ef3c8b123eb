import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AccountGroup } from 'components/settings/AccountGroup';
import { ActionRow } from 'components/settings/ActionRow';
import { AppearanceGroup } from 'components/settings/AppearanceGroup';
import { PlacesGroup } from 'components/settings/PlacesGroup';
import { RowGroup } from 'components/settings/RowGroup';
import { SubscriptionGroup } from 'components/settings/SubscriptionGroup';
import { WalkingGroup } from 'components/settings/WalkingGroup';
import { AppText } from 'components/ui/AppText';
import { PageLayout } from 'components/ui/PageLayout';
import { useAppNavigation } from 'hooks/common/useAppNavigation';
import { useAppSelector } from 'hooks/common/useStore';
import { selectUser } from 'store/session/sessionSlice';
import { SPACE } from 'theme';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const user = useAppSelector(selectUser);

  return (
    <PageLayout
      title={t('settings.title')}
      subtitle={
        <AppText
          variant='detail'
          colour='secondaryText'
          numberOfLines={1}
          ellipsizeMode='middle'
        >
          {user?.email}
        </AppText>
      }
    >
      <ScrollView contentContainerStyle={styles.content}>
        <SubscriptionGroup />
        <AppearanceGroup />
        <PlacesGroup />
        <WalkingGroup />
        <RowGroup>
          <ActionRow
            icon='information-circle'
            title={t('about.title')}
            detail={t('about.summary')}
            onPress={() => navigation.navigate('About')}
          />
        </RowGroup>
        <AccountGroup />
      </ScrollView>
    </PageLayout>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACE.side,
    paddingHorizontal: SPACE.side,
    paddingTop: SPACE.x1,
    paddingBottom: SPACE.x8,
  },
});
