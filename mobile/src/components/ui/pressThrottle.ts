import type { GestureResponderEvent } from 'react-native';

/** Two presses within both limits are one double tap. */
const DOUBLE_TAP_TIMEOUT_MS = 400;
const DOUBLE_TAP_SLOP = 24;

interface Press {
  timeMs: number;
  pageX: number;
  pageY: number;
}

/** Shared by all controls, because the first tap can put another control under the finger. */
let lastPress: Press | null = null;

function toPress({ timeStamp, nativeEvent }: GestureResponderEvent): Press {
  const { pageX, pageY } = nativeEvent;
  return { timeMs: timeStamp, pageX, pageY };
}

/** A programmatic press has no `event`, and begins no double tap. */
export function recordPress(event?: GestureResponderEvent): void {
  lastPress = event ? toPress(event) : null;
}

/** Whether `event` and the last recorded press form a double tap. */
export function isSecondTap(event?: GestureResponderEvent): boolean {
  if (!event || !lastPress) return false;
  const { timeMs, pageX, pageY } = toPress(event);
  const intervalMs = timeMs - lastPress.timeMs;
  const offset = Math.hypot(pageX - lastPress.pageX, pageY - lastPress.pageY);
  return (
    intervalMs > 0 &&
    intervalMs < DOUBLE_TAP_TIMEOUT_MS &&
    offset < DOUBLE_TAP_SLOP
  );
}
