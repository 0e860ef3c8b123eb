import {
  useEffect,
  useRef,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from 'components/ui/AppText';
import { Icon } from 'components/ui/Icon';
import { Touchable } from 'components/ui/Touchable';
import type { OpenRowProps } from 'hooks/library/useOpenRow';
import { CORNER, SPACE, usePalette } from 'theme';
import type { GlyphName } from 'types/common';

export interface RowAction {
  label: string;
  icon: GlyphName;
  isDestructive?: boolean;
  onPress(): void;
}

interface Props extends PropsWithChildren, OpenRowProps {
  actions: RowAction[];
}

/** A row that slides aside to show `actions`, by a swipe or when `isOpen` becomes true. */
export function SwipeRow({
  actions,
  isOpen,
  onOpenChange,
  children,
}: Props): ReactElement {
  const palette = usePalette();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSlidOpenRef = useRef(false);

  useEffect(() => {
    if (isOpen === isSlidOpenRef.current) return;
    if (isOpen) swipeableRef.current?.openRight();
    else swipeableRef.current?.close();
  }, [isOpen]);

  function reportSlide(isSlidOpen: boolean): void {
    isSlidOpenRef.current = isSlidOpen;
    onOpenChange(isSlidOpen);
  }

  function renderAction(action: RowAction): ReactElement {
    const colour = action.isDestructive ? 'destructive' : 'action';
    const fill = action.isDestructive ? 'destructiveFill' : 'selected';
    return (
      <Touchable
        key={action.label}
        aria-label={action.label}
        focusable={isOpen}
        onPress={() => {
          onOpenChange(false);
          action.onPress();
        }}
        style={[styles.action, { backgroundColor: palette[fill] }]}
      >
        <Icon name={action.icon} size={22} colour={colour} />
        <AppText
          variant='footnoteBold'
          colour={colour}
          maxFontSizeMultiplier={1.3}
        >
          {action.label}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      containerStyle={styles.container}
      onSwipeableOpenStartDrag={() => reportSlide(true)}
      onSwipeableWillOpen={() => reportSlide(true)}
      onSwipeableWillClose={() => reportSlide(false)}
      renderRightActions={() => (
        <View aria-hidden={!isOpen} style={styles.actions}>
          {actions.map(renderAction)}
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: SPACE.x3, paddingHorizontal: SPACE.x4 },
  actions: {
    flexDirection: 'row',
    gap: SPACE.x2,
    marginLeft: -SPACE.x2,
    paddingRight: SPACE.x4,
  },
  action: {
    width: 76,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.x1,
    borderRadius: CORNER.card,
  },
});
