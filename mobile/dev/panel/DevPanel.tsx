import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { useActivePalette } from 'hooks/common/useActivePalette';
import {
  CORNER,
  FLOATING_SHADOW,
  PaletteContext,
  SPACE,
  type Palette,
} from 'theme';
import type { DevControls } from '../devControls';
import { BillingSection } from './BillingSection';
import { LocationSection } from './LocationSection';
import { OutputSection } from './OutputSection';
import { SignInSection } from './SignInSection';

interface Props extends PropsWithChildren {
  controls: DevControls;
}

/** Closed, the panel is a narrow handle inside the screen's side padding. */
export function DevPanel({ controls, children }: Props): ReactElement {
  const palette = useActivePalette();
  const styles = buildStyles(palette);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <PaletteContext value={palette}>
      {isOpen && (
        <View style={styles.panel}>
          <ScrollView
            keyboardShouldPersistTaps='handled'
            contentContainerStyle={styles.content}
          >
            <SignInSection controls={controls} />
            {children}
            <LocationSection controls={controls} />
            <BillingSection controls={controls} />
            <OutputSection controls={controls} />
          </ScrollView>
        </View>
      )}
      <Pressable
        testID='dev-panel-handle'
        role='button'
        aria-label='Dev panel'
        aria-expanded={isOpen}
        hitSlop={SPACE.x2}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.handle}
      >
        <View style={styles.handleBar} />
      </Pressable>
    </PaletteContext>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    handle: {
      position: 'absolute',
      top: '22%',
      right: 0,
      width: SPACE.x4,
      height: 56,
      alignItems: 'center',
    },
    handleBar: {
      flex: 1,
      width: 5,
      borderRadius: CORNER.round,
      backgroundColor: palette.secondaryText,
      opacity: 0.5,
    },
    panel: {
      ...FLOATING_SHADOW,
      position: 'absolute',
      top: 60,
      left: SPACE.x4,
      right: SPACE.x4,
      maxHeight: '50%',
      borderRadius: CORNER.card,
      borderWidth: 1,
      borderColor: palette.divider,
      backgroundColor: palette.card,
    },
    content: { gap: SPACE.x4, padding: SPACE.x4 },
  });
