import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { drawLogo } from './drawing/logo';

interface Props {
  size: number;
}

export function WendLogo({ size }: Props): ReactElement {
  return (
    <View aria-hidden>
      <SvgXml xml={drawLogo()} width={size} height={size} />
    </View>
  );
}
