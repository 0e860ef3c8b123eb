import { useClockMs } from 'hooks/common/useClockMs';

/** The start of the local day, kept current while the screen has focus. */
export function useTodayMs(): number {
  return useClockMs('day');
}
