import type { HomeWidget } from './homeWidget';

const CONTENT = {
  lastWalkDistanceM: 4830,
  units: 'km',
  wallpaperId: 'dusk',
} as const;

let homeWidget: HomeWidget;
let userDefaults: Record<string, string>;
const reloadWidget = jest.fn();

// The library reads its native module on import.
beforeAll(() => {
  globalThis.expo.modules.ExtensionStorage = {
    setString: (key: string, value: string, appGroup: string) => {
      userDefaults[`${appGroup}/${key}`] = value;
    },
    remove: (key: string, appGroup: string) =>
      delete userDefaults[`${appGroup}/${key}`],
    reloadWidget,
  };
  homeWidget = jest.requireActual('./iosHomeWidget').iosHomeWidget;
});

beforeEach(() => {
  userDefaults = {};
  reloadWidget.mockClear();
});

it('writes the text and the wallpaper to the app group', async () => {
  await homeWidget.update(CONTENT);

  expect(userDefaults).toEqual({
    'group.app.wend.walks/wallpaperId': 'dusk',
    'group.app.wend.walks/caption': 'Last walk',
    'group.app.wend.walks/headline': '4.8 km',
  });
});

it('leaves nothing in the app group after clear', async () => {
  await homeWidget.update(CONTENT);

  await homeWidget.clear();

  expect(userDefaults).toEqual({});
});

it.each(['update', 'clear'] as const)(
  'reloads the widget after %s',
  async (method) => {
    await homeWidget[method](CONTENT);

    expect(reloadWidget).toHaveBeenCalledWith('LastWalkWidget');
  },
);
