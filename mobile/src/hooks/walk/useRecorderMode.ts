import { useAppDispatch, useAppSelector } from 'hooks/common/useStore';
import { selectPreferences } from 'store/preferences/preferencesSlice';
import { updatePreferences } from 'store/preferences/preferencesThunks';
import { requestMissingPermission } from 'store/walk/walkCommands';
import { selectWalkInProgress } from 'store/walk/walkSlice';
import type { RecordingMode } from 'types/domain';

/** The mode of the walk in progress, or else the preferred one. */
export function useRecorderMode(): {
  mode: RecordingMode;
  changeMode: (mode: RecordingMode) => void;
} {
  const dispatch = useAppDispatch();
  const { autoRecord } = useAppSelector(selectPreferences);
  const walkMode = useAppSelector(
    (state) => selectWalkInProgress(state)?.status.mode,
  );

  return {
    mode: walkMode ?? (autoRecord ? 'auto' : 'manual'),
    changeMode(mode) {
      void dispatch(updatePreferences({ autoRecord: mode === 'auto' }));
      if (mode === 'auto') void dispatch(requestMissingPermission());
    },
  };
}
