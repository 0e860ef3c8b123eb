import type { BuildSettings } from 'types/buildSettings';
import type { Services, SharedServices } from './services';

export type PlatformServices = Pick<
  Services,
  'homeWidget' | 'liveActivity' | 'nativeSignIn' | 'speech'
>;

/** Each platform has its own file, since a build links only that platform's libraries. */
export function createPlatformServices(
  sharedServices: SharedServices,
  settings: BuildSettings,
): PlatformServices;
