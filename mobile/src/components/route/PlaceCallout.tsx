import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from 'components/ui/IconButton';
import { useAnnouncement } from 'components/ui/useAnnouncement';
import {
  CORNER,
  FLOATING_SHADOW,
  MAX_COMPACT_FONT_SCALE,
  MaxFontScaleContext,
  SPACE,
  useStyles,
  type Palette,
} from 'theme';
import {
  formatDayHours,
  formatPlaceKind,
  type RoutePlace,
} from 'utils/route/places';
import { PlaceSummary } from './PlaceSummary';

interface Props {
  place: RoutePlace;
  nowMs: number;
  onClose: () => void;
}

/** The selected place's kind and hours, over the map, since its row may be out of view. */
export function PlaceCallout({ place, nowMs, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  const detail = [formatPlaceKind(place), formatDayHours(place, nowMs)]
    .filter(Boolean)
    .join(' · ');
  useAnnouncement(`${place.name}, ${detail}`);

  return (
    <View testID='place-callout' style={styles.callout}>
      <MaxFontScaleContext value={MAX_COMPACT_FONT_SCALE}>
        <PlaceSummary place={place} detail={detail} />
      </MaxFontScaleContext>
      <IconButton
        icon='close'
        colour='secondaryText'
        label={t('common.close')}
        onPress={onClose}
        style={styles.close}
      />
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    callout: {
      ...FLOATING_SHADOW,
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.x2,
      paddingLeft: SPACE.x3,
      paddingVertical: SPACE.x1,
      borderRadius: CORNER.card,
      backgroundColor: palette.card,
    },
    close: { marginLeft: -SPACE.x2 },
  });
