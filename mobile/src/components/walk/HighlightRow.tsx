import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { Icon } from 'components/ui/Icon';
import { IconTile } from 'components/ui/IconTile';
import { Touchable } from 'components/ui/Touchable';
import { useIsLargeText } from 'hooks/common/useIsLargeText';
import { SIZE, SPACE, type ColourRole } from 'theme';
import type { GlyphName } from 'types/common';

interface Props {
  icon: GlyphName;
  colour: ColourRole;
  title: string;
  detail?: string;
  /** Makes the row a button. */
  action?: { label: string; onPress: () => void };
}

/** One highlight of a walk. */
export function HighlightRow({
  icon,
  colour,
  title,
  detail,
  action,
}: Props): ReactElement {
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {!isLargeText && <IconTile icon={icon} colour={colour} />}
      <View style={styles.texts}>
        <AppText variant='rowTitle'>{title}</AppText>
        {detail && (
          <AppText variant='detail' colour='secondaryText'>
            {detail}
          </AppText>
        )}
      </View>
    </>
  );

  return action ? (
    <Touchable
      aria-label={action.label}
      onPress={action.onPress}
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

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.x3,
  },
  texts: { flex: 1, minWidth: 0 },
});
