import type { PlatformServices } from './createPlatformServices';
import { iosHomeWidget } from './homeWidget/iosHomeWidget';
import { createIosLiveActivity } from './liveActivity/iosLiveActivity';
import { createAppleSignIn } from './nativeSignIn/appleSignIn';
import type { SharedServices } from './services';
import { iosSpeech } from './speech/iosSpeech';

export function createPlatformServices(
  sharedServices: SharedServices,
): PlatformServices {
  return {
    homeWidget: iosHomeWidget,
    liveActivity: createIosLiveActivity(sharedServices.settingsStorage),
    nativeSignIn: createAppleSignIn(sharedServices),
    speech: iosSpeech,
  };
}
