import { useEffect, useState } from 'react';

import { useAppDispatch, useAppSelector } from 'hooks/common/useStore';
import { syncAutoMode } from 'store/walk/walkSessionThunks';
import {
  selectUnsavedWalk,
  summaryClosed,
  summaryOpened,
} from 'store/walk/walkSlice';
import type { UnsavedWalk } from 'walk/snapshot';

/** The walk leaves the store on Save; its last value stays for the closing transition. */
export function useSummaryWalk(walkId: string): UnsavedWalk | undefined {
  const dispatch = useAppDispatch();
  const storedWalk = useAppSelector((state) =>
    selectUnsavedWalk(state, walkId),
  );
  const [walk, setWalk] = useState(storedWalk);
  if (storedWalk && storedWalk !== walk) setWalk(storedWalk);

  useEffect(() => {
    dispatch(summaryOpened(walkId));
    return () => {
      dispatch(summaryClosed());
      // Auto mode re-arms when the summary closes, not at the Stop that opened it.
      void dispatch(syncAutoMode());
    };
  }, [dispatch, walkId]);

  return walk;
}
