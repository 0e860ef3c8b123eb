import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from 'components/ui/AppText';
import { Icon } from 'components/ui/Icon';
import { Touchable } from 'components/ui/Touchable';
import { CORNER, SPACE, useStyles, type Palette } from 'theme';
import type { TabParams } from 'types/navigation';

type TabName = keyof TabParams;

const TAB_ICONS = {
  Home: 'compass',
  Favourites: 'star',
  Recordings: 'footsteps',
  Settings: 'settings',
} as const;

const CENTRE_BUTTON_SIZE = 58;

interface Props {
  activeTab: TabName;
  onSelect: (tab: TabName) => void;
}

export function TabBar({ activeTab, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();

  function renderTab(tab: keyof typeof TAB_ICONS): ReactElement {
    const isActive = tab === activeTab;
    const colour = isActive ? 'action' : 'secondaryText';
    return (
      <Touchable
        role='tab'
        aria-label={t(`tabs.${tab}`)}
        aria-selected={isActive}
        isThrottled
        onPress={() => onSelect(tab)}
        style={styles.tab}
      >
        <Icon
          name={isActive ? TAB_ICONS[tab] : `${TAB_ICONS[tab]}-outline`}
          size={24}
          colour={colour}
        />
        <AppText
          variant={isActive ? 'footnoteBold' : 'footnote'}
          colour={colour}
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}
        >
          {t(`tabs.${tab}`)}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View>
      <View
        role='tablist'
        style={[
          styles.bar,
          { paddingBottom: Math.max(insets.bottom - SPACE.x1, SPACE.x2) },
        ]}
      >
        {renderTab('Home')}
        {renderTab('Favourites')}
        <Touchable
          role='tab'
          aria-label={t('tabs.Recording')}
          aria-selected={activeTab === 'Recording'}
          onPress={() => onSelect('Recording')}
          style={styles.centreButton}
        >
          <Icon name='radio-button-on' size={26} colour='onAction' />
        </Touchable>
        {renderTab('Recordings')}
        {renderTab('Settings')}
      </View>
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'flex-start',
      borderTopWidth: 1,
      borderTopColor: palette.divider,
      backgroundColor: palette.card,
    },
    tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: SPACE.x2 },
    centreButton: {
      width: CENTRE_BUTTON_SIZE,
      height: CENTRE_BUTTON_SIZE,
      marginTop: -SPACE.x3,
      marginHorizontal: SPACE.x1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: CORNER.round,
      borderWidth: 4,
      borderColor: palette.card,
      backgroundColor: palette.action,
    },
  });
