import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { Icon } from 'components/ui/Icon';
import { MenuDialog, type MenuItem } from 'components/ui/MenuDialog';
import { Touchable } from 'components/ui/Touchable';
import { CORNER, SPACE, useStyles, type Palette } from 'theme';
import type { ChosenPlace } from 'types/plan';

const BADGE_SIZE = 28;

interface Props {
  place: ChosenPlace;
  /** The stop's number on the map. The end has none. */
  number?: number;
  menuItems: MenuItem[];
}

export function ItineraryCard({
  place: { name, detail, lat, lon },
  number,
  menuItems,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <>
      <Touchable
        aria-label={
          number
            ? t('itinerary.editStop', { number, name })
            : t('itinerary.editEnd', { name })
        }
        isThrottled
        onPress={() => setIsMenuOpen(true)}
        style={styles.card}
      >
        <View style={styles.badge}>
          {number ? (
            <AppText
              variant='detailBold'
              colour='card'
              maxFontSizeMultiplier={1}
            >
              {number}
            </AppText>
          ) : (
            <Icon name='flag' size={14} colour='card' />
          )}
        </View>
        <View style={styles.text}>
          <AppText variant='rowTitle' numberOfLines={1}>
            {name}
          </AppText>
          <AppText variant='footnote' colour='secondaryText' numberOfLines={1}>
            {detail ?? `${lat.toFixed(4)}, ${lon.toFixed(4)}`}
          </AppText>
        </View>
        <Icon name='ellipsis-vertical' size={18} colour='secondaryText' />
      </Touchable>
      {isMenuOpen && (
        <MenuDialog
          title={name}
          items={menuItems}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.x3,
      paddingHorizontal: SPACE.x3,
      paddingVertical: SPACE.x1,
      borderRadius: CORNER.button,
      borderWidth: 1,
      borderColor: palette.divider,
    },
    badge: {
      width: BADGE_SIZE,
      height: BADGE_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: CORNER.round,
      backgroundColor: palette.text,
    },
    text: { flex: 1 },
  });
