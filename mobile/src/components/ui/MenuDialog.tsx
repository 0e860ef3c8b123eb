import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from 'theme';
import type { GlyphName } from 'types/common';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { DialogFrame } from './DialogFrame';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

export interface MenuItem {
  icon: GlyphName;
  label: string;
  isDestructive?: boolean;
  onPress: () => void;
}

interface Props {
  title: string;
  items: MenuItem[];
  /** Called on dismissal, and before the chosen item's `onPress`. */
  onClose: () => void;
}

/** A list of actions on one subject. Mount it to show it. */
export function MenuDialog({ title, items, onClose }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <DialogFrame title={title} onDismiss={onClose}>
      <View>
        {items.map(({ icon, label, isDestructive, onPress }) => (
          <Touchable
            key={label}
            aria-label={label}
            isThrottled
            onPress={() => {
              onClose();
              onPress();
            }}
            style={styles.item}
          >
            <IconTile
              icon={icon}
              colour={isDestructive ? 'destructive' : 'action'}
              fill={isDestructive ? 'destructiveFill' : 'selected'}
            />
            <AppText
              variant='rowTitle'
              colour={isDestructive ? 'destructive' : 'text'}
              style={styles.label}
            >
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
      <ActionButton
        variant='secondary'
        label={t('common.cancel')}
        isThrottled
        onPress={onClose}
      />
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.x3,
    paddingVertical: SPACE.x2,
  },
  label: { flex: 1 },
});
