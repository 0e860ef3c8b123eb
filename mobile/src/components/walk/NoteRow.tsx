import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { Icon } from 'components/ui/Icon';
import { Touchable } from 'components/ui/Touchable';
import {
  CORNER,
  MAX_COMPACT_FONT_SCALE,
  SIZE,
  SPACE,
  useStyles,
  type Palette,
} from 'theme';

interface Props {
  text: string;
  /** How far into the walk the note was written. */
  distanceText: string | null;
  onPress?: () => void;
}

export function NoteRow({ text, distanceText, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  const content = (
    <>
      <Icon name='chatbubble-outline' size={18} />
      <AppText variant='rowTitle' style={styles.text}>
        {text}
      </AppText>
      {distanceText && (
        <AppText
          variant='detail'
          colour='secondaryText'
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {distanceText}
        </AppText>
      )}
    </>
  );

  return onPress ? (
    <Touchable
      aria-label={t('walkSummary.editNote', { text })}
      onPress={onPress}
      style={styles.row}
    >
      {content}
      <Icon name='chevron-forward' size={16} colour='secondaryText' />
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    row: {
      minHeight: SIZE.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.x3,
      paddingHorizontal: SPACE.x3,
      paddingVertical: SPACE.x3,
      borderRadius: CORNER.tile,
      backgroundColor: palette.control,
    },
    text: { flex: 1, minWidth: 0 },
  });
