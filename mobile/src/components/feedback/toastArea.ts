import { useFocusEffect } from '@react-navigation/native';
import {
  createContext,
  use,
  useCallback,
  type Dispatch,
  type SetStateAction,
} from 'react';

/** Distances in points from the screen's edges. A missing one keeps the default of `ToastHost`. */
export interface ToastArea {
  top?: number;
  left?: number;
  right?: number;
}

export const SetToastAreaContext = createContext<
  Dispatch<SetStateAction<ToastArea | null>>
>(() => undefined);

/** Positions toasts, including one that is already visible, while the calling screen has focus. */
export function useToastArea({ top, left, right }: ToastArea): void {
  const setArea = use(SetToastAreaContext);

  useFocusEffect(
    useCallback(() => {
      const area = { top, left, right };
      setArea(area);
      // The next screen can set its area before this one loses focus.
      return () => setArea((current) => (current === area ? null : current));
    }, [setArea, top, left, right]),
  );
}
