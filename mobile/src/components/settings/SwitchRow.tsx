import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { Touchable } from 'components/ui/Touchable';
import { useServices } from 'services/servicesContext';
import { usePalette } from 'theme';
import { RowContent, type RowContentProps } from './RowContent';

interface Props extends RowContentProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control, for touch and for screen readers. */
export function SwitchRow({ isOn, onChange, ...content }: Props): ReactElement {
  const palette = usePalette();
  const { haptics } = useServices();

  return (
    <Touchable
      role='switch'
      aria-label={content.title}
      aria-checked={isOn}
      accessibilityHint={content.detail}
      onPress={() => {
        haptics.playPattern('selection');
        onChange(!isOn);
      }}
    >
      <RowContent {...content}>
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={isOn}
            thumbColor={palette.card}
            trackColor={{ false: palette.secondaryText, true: palette.action }}
            ios_backgroundColor={palette.secondaryText}
          />
        </View>
      </RowContent>
    </Touchable>
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
