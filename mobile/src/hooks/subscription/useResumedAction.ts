import { useEffect, useState } from 'react';

import { useAppDispatch } from 'hooks/common/useStore';
import { resumeLockedAction } from 'store/subscription/lockedActionThunks';
import type { LockedAction } from 'types/navigation';

/** Performs `action` on mount. */
export function useResumedAction(action: LockedAction | undefined): {
  hasFailed: boolean;
} {
  const dispatch = useAppDispatch();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!action) return;
    dispatch(resumeLockedAction(action)).catch(() => setHasFailed(true));
  }, [action, dispatch]);

  return { hasFailed };
}
