import TextToSpeech, { type VoiceOptions } from '@mhpdev/react-native-speech';

import { createTaskQueue } from 'utils/taskQueue';
import { CUE_LANGUAGE, type Speech } from './speech';

const VOICE_OPTIONS: VoiceOptions = {
  language: CUE_LANGUAGE,
  // Holds transient audio focus for the duration of each utterance.
  ducking: true,
  // The library's default of 0.5 is half speed on Android.
  rate: 1,
};

/**
 * expo-speech is not used here: it shuts its engine down with the activity, which a walk
 * outlives, and it requests no audio focus.
 */
export function createAndroidSpeech(): Speech {
  const enqueueTask = createTaskQueue();
  const pendingTexts: string[] = [];

  // An utterance that is submitted before the previous one starts replaces that one's
  // focus request, which is then never abandoned. Simultaneous cues are one utterance.
  async function speakPendingTexts(): Promise<void> {
    const text = pendingTexts.splice(0).join('. ');
    if (text) await TextToSpeech.speak(text, VOICE_OPTIONS);
  }

  // The library rejects when the phone has no working speech engine.
  return {
    speakText(text) {
      pendingTexts.push(text);
      return enqueueTask(speakPendingTexts).catch(() => undefined);
    },
    stopSpeaking() {
      pendingTexts.length = 0;
      return enqueueTask(() => TextToSpeech.stop()).catch(() => undefined);
    },
  };
}
