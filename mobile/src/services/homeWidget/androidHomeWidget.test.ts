import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { AppRegistry, Image, NativeModules, Platform } from 'react-native';

import type { HomeWidget } from './homeWidget';

const CONTENT = {
  lastWalkDistanceM: 4830,
  units: 'km',
  wallpaperId: 'dusk',
} as const;
const WIDGET_INFO = { widgetName: 'LastWalkWidget', widgetId: 7 };

interface WidgetNode {
  props: { text?: string; image?: { uri: string } };
  children: WidgetNode[];
}

jest.mock('components/artwork/wallpaperSources', () => ({
  WALLPAPER_SOURCES: { meadow: 1, dusk: 5 },
}));

// The library's JavaScript builds the view tree for real; only its native module is a stub.
const drawWidgetById = jest.fn();
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');

function launchProcess(): HomeWidget {
  return jest
    .requireActual('./androidHomeWidget')
    .createAndroidHomeWidget(AsyncStorage);
}

async function addWidgetToLauncher() {
  const [, provideTask] = registerHeadlessTask.mock.lastCall!;
  await provideTask()({ ...WIDGET_INFO, widgetAction: 'WIDGET_ADDED' });
}

function getDrawnTree(): WidgetNode {
  return drawWidgetById.mock.lastCall[0].light;
}

function listTexts({ props, children }: WidgetNode): string[] {
  return props.text ? [props.text] : children.flatMap(listTexts);
}

beforeAll(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  registerHeadlessTask.mockImplementation();
  jest.spyOn(Image, 'resolveAssetSource').mockImplementation((source) => ({
    uri: `asset-${source}`,
    width: 1,
    height: 1,
    scale: 1,
  }));
  NativeModules.AndroidWidget = {
    drawWidgetById,
    getWidgetInfo: async () => [WIDGET_INFO],
  };
});

beforeEach(async () => {
  drawWidgetById.mockClear();
  await AsyncStorage.clear();
});

it('draws the last walk after an update', async () => {
  await launchProcess().update(CONTENT);

  await waitFor(() =>
    expect(listTexts(getDrawnTree())).toEqual([
      'Last walk',
      '4.8 km',
      'Generate',
    ]),
  );
});

it('draws the chosen wallpaper', async () => {
  await launchProcess().update(CONTENT);

  await waitFor(() =>
    expect(getDrawnTree().children[0].props.image?.uri).toBe('asset-5'),
  );
});

it('draws the stored walk when a widget is added in a later process', async () => {
  await launchProcess().update(CONTENT);
  await waitFor(() => expect(drawWidgetById).toHaveBeenCalled());
  drawWidgetById.mockClear();

  launchProcess();
  await addWidgetToLauncher();

  expect(listTexts(getDrawnTree())).toContain('4.8 km');
});

it('draws the empty state after clear', async () => {
  const homeWidget = launchProcess();
  await homeWidget.update(CONTENT);

  await homeWidget.clear();

  await waitFor(() =>
    expect(listTexts(getDrawnTree())).toEqual([
      'No walks yet',
      'Let’s go',
      'Generate',
    ]),
  );
});

it('opens generation on a tap', async () => {
  launchProcess();

  await addWidgetToLauncher();

  expect(getDrawnTree().props).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri: 'wend://generate' },
  });
});
