import { useEffect, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

/** Longer than the interval between the taps of a double tap. */
const GUARD_DURATION_MS = 400;

/**
 * Covers its parent for `GUARD_DURATION_MS` after mounting, so that the second tap of a
 * double tap cannot press a control that the first tap revealed. Render it as the last child.
 */
export function DoubleTapGuard(): ReactElement | null {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isActive) return null;
  return (
    <Pressable
      aria-hidden
      accessible={false}
      tabIndex={-1}
      style={StyleSheet.absoluteFill}
    />
  );
}
