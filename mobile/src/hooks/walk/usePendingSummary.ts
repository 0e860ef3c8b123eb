import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppNavigation } from 'hooks/common/useAppNavigation';
import { useAppDispatch, useAppSelector } from 'hooks/common/useStore';
import { selectIsDialogOpen } from 'store/dialogs/dialogsSlice';
import {
  selectPendingSummaryWalkId,
  summaryOpened,
} from 'store/walk/walkSlice';

/** Opens the summary of a recovered or timed-out walk, once the calling screen has focus and no dialog is open. */
export function usePendingSummary(): void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const isDialogOpen = useAppSelector(selectIsDialogOpen);
  const walkId = useAppSelector(selectPendingSummaryWalkId);

  useEffect(() => {
    if (walkId && isFocused && !isDialogOpen) {
      dispatch(summaryOpened(walkId));
      navigation.navigate('WalkSummary', { walkId });
    }
  }, [dispatch, isDialogOpen, isFocused, navigation, walkId]);
}
