import { startWalk } from 'store/walk/walkCommands';
import { createTestServices } from 'test/createTestServices';
import { buildRoute } from 'test/factories';
import { createGuidedRoute, simulateWalk } from 'test/simulatedWalks';
import { parsePath } from 'test/trackerDriver';
import { setAppState, signInWalkApp } from 'test/walkApp';
import { createAndroidSpeech } from './androidSpeech';

interface Utterance {
  text: string;
  ducking?: boolean;
  rate?: number;
}

/** Follows RNSpeechModule.kt, whose engine belongs to the React context and not to an activity. */
class FakeSpeechModule {
  hasEngine = true;
  spokenUtterances: Utterance[] = [];
  focusRequests = new Set<Utterance>();
  private lastFocusRequest?: Utterance;
  private isEngineSpeaking = false;
  private waitingUtterances: Utterance[] = [];
  private submittedUtterances: Utterance[] = [];

  async speak(text: string, options: Omit<Utterance, 'text'>) {
    if (!this.hasEngine) throw new Error('Failed to initialize TTS engine');
    const utterance = { text, rate: 0.5, ...options };
    if (this.isEngineSpeaking) this.waitingUtterances.push(utterance);
    else this.submitUtterance(utterance);
  }

  async stop() {
    if (!this.isEngineSpeaking) return;
    this.waitingUtterances = [];
    this.submittedUtterances = [];
    this.endUtterance();
  }

  startUtterance() {
    this.isEngineSpeaking = true;
  }

  finishAllUtterances() {
    while (this.submittedUtterances.length > 0) {
      this.spokenUtterances.push(this.submittedUtterances.shift()!);
      this.endUtterance();
    }
  }

  private submitUtterance(utterance: Utterance) {
    this.submittedUtterances.push(utterance);
    if (!utterance.ducking) return;
    this.focusRequests.add(utterance);
    this.lastFocusRequest = utterance;
  }

  private endUtterance() {
    this.isEngineSpeaking = false;
    this.focusRequests.delete(this.lastFocusRequest!);
    const nextUtterance = this.waitingUtterances.shift();
    if (nextUtterance) this.submitUtterance(nextUtterance);
  }
}

let mockModule: FakeSpeechModule;

jest.mock('@mhpdev/react-native-speech', () => ({
  __esModule: true,
  get default() {
    return mockModule;
  },
}));

beforeEach(() => {
  mockModule = new FakeSpeechModule();
});

afterEach(() => jest.useRealTimers());

/** A swipe-away. The React context and its speech engine stay; JavaScript timers stop. */
function destroyActivity() {
  setAppState('background');
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
}

it('speaks a turn after the activity is destroyed', async () => {
  const route = createGuidedRoute(parsePath('0,0 60,0 60,1800'), {
    instructions: [
      {
        type: 'left',
        pointIndex: 1,
        streetName: 'Meadow Path',
        previousStreetName: null,
      },
    ],
  });
  const services = createTestServices();
  services.speech.speakText.mockImplementation(createAndroidSpeech().speakText);
  const app = await signInWalkApp({}, services);
  await app.dispatch(startWalk(buildRoute(route)));

  destroyActivity();
  const startMs = services.clock.nowMs;
  for (const fix of simulateWalk(parsePath('0,0 55,0'), { startMs })) {
    services.clock.nowMs = fix.timestampMs;
    await services.locationProvider.emitFixes([fix]);
  }
  mockModule.finishAllUtterances();

  expect(mockModule.spokenUtterances).toMatchObject([
    { text: expect.stringContaining('Turn left onto Meadow Path') },
  ]);
});

it('holds audio focus during a cue', async () => {
  await createAndroidSpeech().speakText('Turn left');

  expect(mockModule.focusRequests.size).toBe(1);
});

it('speaks at normal speed', async () => {
  await createAndroidSpeech().speakText('Turn left');
  mockModule.finishAllUtterances();

  expect(mockModule.spokenUtterances).toMatchObject([{ rate: 1 }]);
});

it('abandons audio focus after simultaneous cues', async () => {
  const speech = createAndroidSpeech();

  await Promise.all(['Back on route', 'Turn left'].map(speech.speakText));
  mockModule.finishAllUtterances();

  expect(mockModule.spokenUtterances).toMatchObject([
    { text: 'Back on route. Turn left' },
  ]);
  expect(mockModule.focusRequests.size).toBe(0);
});

it('queues a cue behind the current one', async () => {
  const speech = createAndroidSpeech();
  await speech.speakText('Turn left');
  mockModule.startUtterance();

  await speech.speakText('Turn right');
  mockModule.finishAllUtterances();

  expect(mockModule.spokenUtterances).toMatchObject([
    { text: 'Turn left' },
    { text: 'Turn right' },
  ]);
});

it('abandons audio focus when a cue is stopped', async () => {
  const speech = createAndroidSpeech();
  await speech.speakText('Turn left');
  mockModule.startUtterance();

  await speech.stopSpeaking();

  expect(mockModule.focusRequests.size).toBe(0);
});

it('resolves on a phone without a speech engine', async () => {
  mockModule.hasEngine = false;

  await expect(
    createAndroidSpeech().speakText('Turn left'),
  ).resolves.toBeUndefined();
});
