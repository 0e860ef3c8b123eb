import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppNavigation } from 'hooks/common/useAppNavigation';
import { useAppDispatch, useAppSelector } from 'hooks/common/useStore';
import { selectUnseenWalkId, summaryOpened } from 'store/walk/walkSlice';

/** Opens the summary of a recovered or timed-out walk, once the calling screen is in front. */
export function useUnseenSummary(): void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const walkId = useAppSelector(selectUnseenWalkId);

  useEffect(() => {
    if (walkId && isFocused) {
      dispatch(summaryOpened());
      navigation.navigate('WalkSummary', { walkId });
    }
  }, [dispatch, isFocused, navigation, walkId]);
}
