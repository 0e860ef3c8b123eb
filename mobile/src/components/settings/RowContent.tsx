import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { IconTile } from 'components/ui/IconTile';
import { useIsLargeText } from 'hooks/common/useIsLargeText';
import { SPACE } from 'theme';
import type { GlyphName } from 'types/common';

export interface RowContentProps {
  icon: GlyphName;
  title: string;
  detail?: string;
  isDestructive?: boolean;
}

/** The icon and text of a row; `children` sit at its trailing edge. Large text takes the icon's width. */
export function RowContent({
  icon,
  title,
  detail,
  isDestructive = false,
  children,
}: PropsWithChildren<RowContentProps>): ReactElement {
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.row}>
      {!isLargeText && (
        <IconTile
          icon={icon}
          colour={isDestructive ? 'destructive' : 'action'}
          fill={isDestructive ? 'destructiveFill' : 'selected'}
        />
      )}
      <View style={styles.text}>
        <AppText
          variant='rowTitle'
          colour={isDestructive ? 'destructive' : 'text'}
        >
          {title}
        </AppText>
        {detail && (
          <AppText variant='detail' colour='secondaryText'>
            {detail}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.x3,
    paddingHorizontal: SPACE.x4,
    paddingVertical: SPACE.x3,
  },
  text: { flex: 1 },
});
