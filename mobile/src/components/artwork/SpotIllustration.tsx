import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { usePalette } from 'theme';
import { drawSpot, SPOT_SIZE, type SpotSubject } from './scenes/spots';

export type { SpotSubject };

interface Props {
  subject: SpotSubject;
}

export function SpotIllustration({ subject }: Props): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <SvgXml
        xml={drawSpot(subject, palette)}
        width={SPOT_SIZE}
        height={SPOT_SIZE}
      />
    </View>
  );
}
