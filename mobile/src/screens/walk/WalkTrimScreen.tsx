import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { WalkTrimmer } from 'components/walk/WalkTrimmer';
import { useGoBack } from 'hooks/common/useGoBack';
import { useAppDispatch, useAppSelector } from 'hooks/common/useStore';
import { trimWalk } from 'store/walk/walkCommands';
import { selectUnsavedWalk } from 'store/walk/walkSlice';
import type { StackParams } from 'types/navigation';

export function WalkTrimScreen({
  route: { params },
}: NativeStackScreenProps<StackParams, 'WalkTrim'>): ReactElement | null {
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const walk = useAppSelector((state) =>
    selectUnsavedWalk(state, params.walkId),
  );
  if (!walk) return null;

  return (
    <WalkTrimmer
      recording={walk.untrimmedRecording}
      initialRange={walk.trimRange}
      onDone={(range) => dispatch(trimWalk(params.walkId, range)).then(goBack)}
    />
  );
}
