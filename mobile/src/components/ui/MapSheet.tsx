import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  CORNER,
  FLOATING_SHADOW,
  MAX_COMPACT_FONT_SCALE,
  MaxFontScaleContext,
  SPACE,
  useStyles,
  type Palette,
} from 'theme';
import { ExpandingHandle, HANDLE_HEIGHT, SheetHandle } from './SheetHandle';

interface Props extends PropsWithChildren {
  /** Stays pinned below the scrolling content, so its text scales less. */
  footer: ReactNode;
  /** Follows `children`. It is mounted only once it can come into view. */
  trailingContent?: ReactNode;
  /** Reports the height that the resting sheet and its footer cover, for the map's insets. */
  onHeightChange: (height: number) => void;
  /** Makes `onHeightChange` follow the sheet when it is expanded. */
  reportsExpandedHeight?: boolean;
  /** Taller content scrolls, and the sheet can be dragged up to show it. */
  maxRestingFraction?: number;
  /** The height below the top safe area that the sheet never covers. */
  topClearance?: number;
  /** True on a tab, where the tab bar clears the home indicator. */
  isAboveTabBar?: boolean;
}

/** Clears one row of floating controls. */
const DEFAULT_TOP_CLEARANCE = 72;

/** The bottom sheet over a full-screen map, as tall as its content. */
export function MapSheet({
  footer,
  trailingContent,
  onHeightChange,
  reportsExpandedHeight = false,
  maxRestingFraction = 0.6,
  topClearance = DEFAULT_TOP_CLEARANCE,
  isAboveTabBar = false,
  children,
}: Props): ReactElement {
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const [containerHeight, setContainerHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const [snapIndex, setSnapIndex] = useState(0);
  const [isTrailingMounted, setIsTrailingMounted] = useState(false);

  const limitHeight = (maxCoveredHeight: number): number =>
    Math.round(
      Math.max(
        Math.min(
          contentHeight,
          maxCoveredHeight - footerHeight - HANDLE_HEIGHT,
        ),
        0,
      ) + HANDLE_HEIGHT,
    );
  const expandedHeight = limitHeight(
    containerHeight - insets.top - topClearance,
  );
  const restingHeight = Math.min(
    limitHeight(containerHeight * maxRestingFraction),
    expandedHeight,
  );
  const isExpandable = expandedHeight > restingHeight;
  const isOverflowing =
    Math.round(contentHeight + HANDLE_HEIGHT) > restingHeight;
  const bottomPadding = isAboveTabBar
    ? SPACE.x6
    : Math.max(insets.bottom, SPACE.x4);

  const isMeasured =
    contentHeight > 0 && containerHeight > 0 && footerHeight > 0;
  if (
    trailingContent &&
    !isTrailingMounted &&
    isMeasured &&
    (snapIndex > 0 || !isExpandable)
  ) {
    setIsTrailingMounted(true);
  }

  const reportedHeight =
    reportsExpandedHeight && snapIndex > 0 ? expandedHeight : restingHeight;

  useEffect(() => {
    if (isMeasured) onHeightChange(reportedHeight + footerHeight);
  }, [isMeasured, onHeightChange, reportedHeight, footerHeight]);

  return (
    <View
      style={styles.container}
      onLayout={(event) => setContainerHeight(event.nativeEvent.layout.height)}
    >
      <View style={styles.sheetArea}>
        <BottomSheet
          // By default the library presents the sheet as one slider named "Bottom Sheet".
          accessible={false}
          accessibilityLabel={null}
          accessibilityRole={null}
          animateOnMount={false}
          enableDynamicSizing={false}
          enableOverDrag={false}
          // A drag on the content would take touches from a slider inside it.
          enableContentPanningGesture={isExpandable}
          activeOffsetY={[-12, 12]}
          failOffsetX={[-12, 12]}
          snapPoints={
            isExpandable ? [restingHeight, expandedHeight] : [restingHeight]
          }
          onChange={setSnapIndex}
          backgroundComponent={SheetBackground}
          handleComponent={isExpandable ? ExpandingHandle : SheetHandle}
        >
          <BottomSheetScrollView showsVerticalScrollIndicator={isOverflowing}>
            <View
              style={styles.content}
              onLayout={(event) =>
                setContentHeight(event.nativeEvent.layout.height)
              }
            >
              {children}
              {isTrailingMounted && trailingContent}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
      <View
        style={[
          styles.footer,
          isOverflowing && styles.dividedFooter,
          { paddingBottom: bottomPadding },
        ]}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <MaxFontScaleContext value={MAX_COMPACT_FONT_SCALE}>
          {footer}
        </MaxFontScaleContext>
      </View>
    </View>
  );
}

function SheetBackground(): ReactElement {
  const styles = useStyles(buildStyles);
  return <View style={styles.background} />;
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    container: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
    sheetArea: { flex: 1, pointerEvents: 'box-none' },
    background: {
      ...StyleSheet.absoluteFill,
      ...FLOATING_SHADOW,
      borderTopLeftRadius: CORNER.sheet,
      borderTopRightRadius: CORNER.sheet,
      backgroundColor: palette.card,
    },
    content: {
      gap: SPACE.x3,
      paddingHorizontal: SPACE.side,
      paddingVertical: SPACE.x1,
    },
    footer: {
      gap: SPACE.x2,
      paddingHorizontal: SPACE.side,
      paddingTop: SPACE.x3,
      borderTopWidth: 1,
      borderTopColor: palette.card,
      backgroundColor: palette.card,
    },
    dividedFooter: { borderTopColor: palette.divider },
  });
