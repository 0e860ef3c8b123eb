import type { BuildSettings } from '../src/types/buildSettings';

export type Environment = Record<string, string | undefined>;

const RELEASE_VARIABLES = ['EXPO_PUBLIC_API_URL', 'EXPO_PUBLIC_MAPBOX_TOKEN'];
const RELEASE_PROFILES = ['preview', 'production'];

function readText(environment: Environment, name: string): string | undefined {
  return environment[name]?.trim() || undefined;
}

function readApiUrl(environment: Environment): string | undefined {
  const url = readText(environment, 'EXPO_PUBLIC_API_URL');
  if (url && !(URL.canParse(url) && url.startsWith('https://'))) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https:// URL, received "${url}".`,
    );
  }
  return url?.replace(/\/+$/, '');
}

function readMapboxToken(environment: Environment): string | undefined {
  const token = readText(environment, 'EXPO_PUBLIC_MAPBOX_TOKEN');
  if (token && !token.startsWith('pk.')) {
    throw new Error(
      'EXPO_PUBLIC_MAPBOX_TOKEN ships inside the app, so it must be a public token, starting with "pk.".',
    );
  }
  return token;
}

/** Expo sets NODE_ENV whenever it makes a release bundle; the EAS profile fails a build sooner. */
function isRelease({ NODE_ENV, EAS_BUILD_PROFILE = '' }: Environment): boolean {
  return (
    NODE_ENV === 'production' || RELEASE_PROFILES.includes(EAS_BUILD_PROFILE)
  );
}

/** Throws for a malformed value, and for a release that lacks a required one. */
export function readBuildSettings(
  environment: Environment,
): Partial<BuildSettings> {
  const missingNames = RELEASE_VARIABLES.filter(
    (name) => !readText(environment, name),
  );
  if (isRelease(environment) && missingNames.length > 0) {
    throw new Error(
      `A release build needs ${missingNames.join(' and ')}. See docs/phone-builds.md.`,
    );
  }
  return {
    apiUrl: readApiUrl(environment),
    mapboxToken: readMapboxToken(environment),
    googleWebClientId: readText(
      environment,
      'EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID',
    ),
  };
}
