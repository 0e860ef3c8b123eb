import { AppState, type AppStateStatus } from 'react-native';

type Answer = 'allow' | 'allowOnce' | 'deny';

function buildResponse(status: string, canAskAgain = status !== 'denied') {
  const granted = status === 'granted';
  return { status, granted, canAskAgain, ios: { accuracy: 'full' } };
}

/** A system prompt makes the app inactive. */
function emitAppState(appState: AppStateStatus) {
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock
    .calls) {
    listener(appState);
  }
}

/** The permission functions of expo-location. `answer` is the user's reply to each prompt. */
abstract class FakeLocationPermissions {
  answer: Answer = 'allow';
  promptCount = 0;
  protected access: 'none' | 'once' | 'whileUsing' | 'always' = 'none';

  /** Starts a new process, which ends a one-time grant. */
  relaunchApp() {
    if (this.access === 'once') this.access = 'none';
  }

  protected showPrompt(grantedAccess: 'whileUsing' | 'always') {
    this.promptCount += 1;
    emitAppState('inactive');
    if (this.answer === 'allow') this.access = grantedAccess;
    if (this.answer === 'allowOnce') this.access = 'once';
    emitAppState('active');
  }
}

/** Follows PermissionsService.kt: any permission that was requested and is not held is `denied`. */
export class FakeAndroidPermissions extends FakeLocationPermissions {
  private wasAsked = { foreground: false, background: false };
  private denialCounts = { foreground: 0, background: 0 };

  getForegroundPermissionsAsync = async () =>
    this.getResponse('foreground', this.access !== 'none');

  getBackgroundPermissionsAsync = async () =>
    this.getResponse('background', this.access === 'always');

  requestForegroundPermissionsAsync = () => {
    this.requestPermission('foreground');
    return this.getForegroundPermissionsAsync();
  };

  requestBackgroundPermissionsAsync = () => {
    this.requestPermission('background');
    return this.getBackgroundPermissionsAsync();
  };

  private isBlocked(scope: 'foreground' | 'background') {
    return this.denialCounts[scope] >= 2;
  }

  private getResponse(scope: 'foreground' | 'background', isGranted: boolean) {
    if (isGranted) return buildResponse('granted');
    if (!this.wasAsked[scope]) return buildResponse('undetermined');
    return buildResponse('denied', !this.isBlocked(scope));
  }

  private requestPermission(scope: 'foreground' | 'background') {
    this.wasAsked[scope] = true;
    if (this.isBlocked(scope)) return;
    this.showPrompt(scope === 'foreground' ? 'whileUsing' : 'always');
    if (this.answer === 'deny') this.denialCounts[scope] += 1;
  }
}

/** Follows EXBackgroundLocationPermissionRequester.m, whose `wasAsked` lasts for one process. */
export class FakeIosPermissions extends FakeLocationPermissions {
  private wasAsked = false;
  private wasAlwaysPromptShown = false;

  override relaunchApp() {
    super.relaunchApp();
    this.wasAsked = false;
  }

  getForegroundPermissionsAsync = async () =>
    buildResponse(this.access === 'none' ? 'undetermined' : 'granted');

  getBackgroundPermissionsAsync = async () => {
    if (this.access === 'always') return buildResponse('granted');
    return buildResponse(this.wasAsked ? 'denied' : 'undetermined');
  };

  requestForegroundPermissionsAsync = () => {
    this.showPrompt('whileUsing');
    return this.getForegroundPermissionsAsync();
  };

  requestBackgroundPermissionsAsync = () => {
    this.wasAsked = true;
    if (this.access === 'whileUsing' && !this.wasAlwaysPromptShown) {
      this.wasAlwaysPromptShown = true;
      this.showPrompt('always');
    }
    return this.getBackgroundPermissionsAsync();
  };
}
