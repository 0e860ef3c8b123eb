import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import * as ExpoSpeech from 'expo-speech';

import { iosSpeech } from './iosSpeech';

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(),
}));
jest.mock('expo-speech', () => ({
  speak: jest.fn(),
  stop: jest.fn(),
  isSpeakingAsync: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

it('speaks in an audio session that plays behind the lock screen', async () => {
  await iosSpeech.speakText('Turn left');

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'duckOthers',
  });
  expect(ExpoSpeech.speak).toHaveBeenCalledWith('Turn left', expect.anything());
});

it.each([
  [false, false],
  [true, true],
])(
  'after a cue, with another queued: %p, leaves the session active: %p',
  async (isSpeaking, isActive) => {
    jest.mocked(ExpoSpeech.isSpeakingAsync).mockResolvedValue(isSpeaking);
    await iosSpeech.speakText('Turn left');

    jest.mocked(ExpoSpeech.speak).mock.calls[0][1]?.onDone?.();
    await iosSpeech.stopSpeaking();

    expect(setIsAudioActiveAsync).toHaveBeenLastCalledWith(isActive);
  },
);

it('skips a cue when the audio session cannot be activated', async () => {
  jest.mocked(setIsAudioActiveAsync).mockRejectedValue(new Error('In a call'));
  await iosSpeech.speakText('Turn left');
  expect(ExpoSpeech.speak).not.toHaveBeenCalled();
});
