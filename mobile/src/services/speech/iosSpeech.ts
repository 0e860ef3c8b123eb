import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import * as ExpoSpeech from 'expo-speech';

import { createTaskQueue } from 'utils/taskQueue';
import { CUE_LANGUAGE, type Speech } from './speech';

const enqueueTask = createTaskQueue();

/** The audio session rejects changes during a phone call; that cue is skipped. */
function runAudioTask(task: () => Promise<void>): Promise<void> {
  return enqueueTask(task).catch(() => undefined);
}

/** Other apps' audio stays ducked until the session is deactivated. */
function releaseAudioSession(): void {
  void runAudioTask(async () => {
    if (!(await ExpoSpeech.isSpeakingAsync())) {
      await setIsAudioActiveAsync(false);
    }
  });
}

export const iosSpeech: Speech = {
  speakText: (text) =>
    runAudioTask(async () => {
      // iOS speaks behind the lock screen only in the playback category, and
      // activates a session from the background only if it mixes or ducks.
      await setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: 'duckOthers',
      });
      await setIsAudioActiveAsync(true);
      ExpoSpeech.speak(text, {
        language: CUE_LANGUAGE,
        onDone: releaseAudioSession,
        onStopped: releaseAudioSession,
        onError: releaseAudioSession,
      });
    }),
  stopSpeaking: () => runAudioTask(() => ExpoSpeech.stop()),
};
