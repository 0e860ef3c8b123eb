import { readBuildSettings } from './readBuildSettings';

const RELEASE_ENVIRONMENT = {
  NODE_ENV: 'production',
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  EXPO_PUBLIC_MAPBOX_TOKEN: 'pk.example',
};

it('needs no variable for a development build', () => {
  expect(readBuildSettings({ NODE_ENV: 'development' })).toEqual({});
});

it('reads every setting of a release', () => {
  const settings = readBuildSettings({
    ...RELEASE_ENVIRONMENT,
    EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: 'web-client',
  });

  expect(settings).toEqual({
    apiUrl: 'https://api.example.com',
    mapboxToken: 'pk.example',
    googleWebClientId: 'web-client',
  });
});

it.each(['EXPO_PUBLIC_API_URL', 'EXPO_PUBLIC_MAPBOX_TOKEN'])(
  'rejects a release whose %s is blank',
  (name) => {
    expect(() =>
      readBuildSettings({ ...RELEASE_ENVIRONMENT, [name]: ' ' }),
    ).toThrow(`A release build needs ${name}.`);
  },
);

it.each(['preview', 'production'])(
  'treats the EAS profile %s as a release',
  (profile) => {
    expect(() => readBuildSettings({ EAS_BUILD_PROFILE: profile })).toThrow(
      'A release build needs',
    );
  },
);

it('removes the spaces and trailing slash of a pasted API address', () => {
  const settings = readBuildSettings({
    EXPO_PUBLIC_API_URL: ' https://api.example.com/ ',
  });

  expect(settings.apiUrl).toBe('https://api.example.com');
});

it.each(['http://api.example.com', 'api.example.com', 'https://'])(
  'rejects the API address %s',
  (url) => {
    expect(() => readBuildSettings({ EXPO_PUBLIC_API_URL: url })).toThrow(
      'EXPO_PUBLIC_API_URL must be an https:// URL',
    );
  },
);

it('rejects a secret Mapbox token', () => {
  expect(() =>
    readBuildSettings({ EXPO_PUBLIC_MAPBOX_TOKEN: 'sk.example' }),
  ).toThrow('must be a public token');
});
