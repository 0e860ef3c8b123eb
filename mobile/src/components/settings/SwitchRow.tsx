import type { ReactElement } from 'react';

import { Touchable } from 'components/ui/Touchable';
import { useServices } from 'services/servicesContext';
import { RowContent, type RowContentProps } from './RowContent';
import { SwitchIndicator } from './SwitchIndicator';

interface Props extends RowContentProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control, for touch and for screen readers. */
export function SwitchRow({ isOn, onChange, ...content }: Props): ReactElement {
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
        <SwitchIndicator isOn={isOn} />
      </RowContent>
    </Touchable>
  );
}
