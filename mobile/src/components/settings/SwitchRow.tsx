import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';

import { Touchable } from 'components/ui/Touchable';
import { useServices } from 'services/servicesContext';
import { usePalette } from 'theme';
import { LIGHT_PALETTE } from 'theme/palettes';
import { RowContent, type RowContentProps } from './RowContent';

interface Props extends RowContentProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control, for touch and for screen readers. */
export function SwitchRow({ isOn, onChange, ...content }: Props): ReactElement {
  const { haptics } = useServices();
  const palette = usePalette();

  function toggleSwitch(): void {
    haptics.playPattern('selection');
    onChange(!isOn);
  }

  return (
    <Touchable
      role='switch'
      aria-label={content.title}
      aria-checked={isOn}
      accessibilityHint={content.detail}
      onPress={toggleSwitch}
    >
      <RowContent {...content}>
        <View aria-hidden>
          <Switch
            value={isOn}
            onValueChange={toggleSwitch}
            trackColor={{ false: palette.secondaryText, true: palette.action }}
            ios_backgroundColor={palette.secondaryText}
            thumbColor={LIGHT_PALETTE.card}
          />
        </View>
      </RowContent>
    </Touchable>
  );
}
