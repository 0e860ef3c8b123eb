import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from 'theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <View role='alert' style={styles.row}>
      <Icon name='alert-circle' size={16} colour='destructive' />
      <AppText variant='detailBold' colour='destructive' style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.x1 },
  message: { flexShrink: 1 },
});
