import { useEffect, useEffectEvent, useState } from 'react';

import { useAppDispatch, useAppSelector } from 'hooks/common/useStore';
import { selectIsOnline } from 'store/device/deviceSlice';
import type { AppThunk } from 'store/types';
import type { Backdrop } from 'types/history';

/**
 * Runs `loadBackdrop` once for each `pictureKey`, and after a failure again when the
 * connection changes. A null key loads nothing.
 */
export function useBackdrop(
  pictureKey: string | null,
  loadBackdrop: () => AppThunk<Promise<Backdrop | null>>,
): Backdrop | null {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const [result, setResult] = useState<{ key: string; backdrop: Backdrop }>();
  const backdrop = result?.key === pictureKey ? result.backdrop : null;
  const pendingKey = backdrop ? null : pictureKey;
  const startLoading = useEffectEvent(() => dispatch(loadBackdrop()));

  useEffect(() => {
    if (pendingKey === null) return;
    let isCurrent = true;
    void startLoading()
      // The picture stays plain, as when its owner is deleted during the request.
      .catch(() => null)
      .then((loaded) => {
        if (loaded && isCurrent)
          setResult({ key: pendingKey, backdrop: loaded });
      });
    return () => {
      isCurrent = false;
    };
  }, [isOnline, pendingKey]);

  return backdrop;
}
