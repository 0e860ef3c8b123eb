import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { SIZE, SPACE } from 'theme';

/** The title of a group of rows; `children` sit at its trailing edge. */
export function SearchHeading({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View style={styles.row}>
      <AppText
        role='heading'
        variant='detailBold'
        colour='secondaryText'
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZE.touchTarget,
    marginVertical: -SPACE.x2,
    marginHorizontal: SPACE.x1,
  },
  title: { flex: 1 },
});
