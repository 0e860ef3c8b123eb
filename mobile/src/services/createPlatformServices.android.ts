import type { BuildSettings } from 'types/buildSettings';
import type { PlatformServices } from './createPlatformServices';
import { createAndroidHomeWidget } from './homeWidget/androidHomeWidget';
import { createAndroidLiveActivity } from './liveActivity/androidLiveActivity';
import { createGoogleSignIn } from './nativeSignIn/googleSignIn';
import type { SharedServices } from './services';
import { createAndroidSpeech } from './speech/androidSpeech';

export function createPlatformServices(
  sharedServices: SharedServices,
  settings: BuildSettings,
): PlatformServices {
  return {
    homeWidget: createAndroidHomeWidget(sharedServices.settingsStorage),
    liveActivity: createAndroidLiveActivity(),
    nativeSignIn: createGoogleSignIn(settings.googleWebClientId),
    speech: createAndroidSpeech(),
  };
}
