import {
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from 'components/ui/IconButton';
import { MapSheet } from 'components/ui/MapSheet';
import { useGoBack } from 'hooks/common/useGoBack';
import { SPACE } from 'theme';
import type { MapViewProps } from 'types/map';
import { FLOATING_BUTTON_INSET } from './mapAppearance';
import { WalkMap } from './WalkMap';

interface Props extends PropsWithChildren {
  mapProps: Omit<MapViewProps, 'insets'>;
  footer: ReactNode;
  /** Floats over the map's top right corner. */
  corner?: ReactNode;
}

/** A full-screen map with a back button, and `children` in a sheet. */
export function MapSheetLayout({
  mapProps,
  footer,
  corner,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const controlsTop = useSafeAreaInsets().top + SPACE.x2;
  const [sheetHeight, setSheetHeight] = useState(0);

  return (
    <View style={styles.screen}>
      <WalkMap
        {...mapProps}
        insets={{
          top: controlsTop + FLOATING_BUTTON_INSET,
          bottom: sheetHeight,
        }}
      />
      <View style={[styles.controls, { top: controlsTop }]}>
        <IconButton
          variant='floating'
          icon='chevron-back'
          label={t('common.back')}
          onPress={goBack}
        />
        {corner}
      </View>
      <MapSheet
        maxRestingFraction={0.64}
        footer={footer}
        onHeightChange={setSheetHeight}
      >
        {children}
      </MapSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  controls: {
    position: 'absolute',
    left: SPACE.x4,
    right: SPACE.x4,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
