import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type TreeSitter from 'web-tree-sitter';

import { APP_GROUP_ID, GENERATE_URL, WIDGET_NAME } from 'constants/appIdentity';
import { DEFAULT_WALLPAPER_ID, WALLPAPERS } from 'constants/wallpapers';
import { homeWidget } from 'i18n/locales/en/native';
import { STORAGE_KEYS } from 'services/homeWidget/iosHomeWidget';
import targetConfig from '../targets/widget/expo-target.config';

jest.mock('@bacons/apple-targets', () => ({ ExtensionStorage: jest.fn() }));

const TARGET_DIRECTORY = path.join(__dirname, '../targets/widget');
const SWIFT_FILES = readdirSync(TARGET_DIRECTORY).filter((name) =>
  name.endsWith('.swift'),
);

let parser: TreeSitter;

function readSource(filePath: string) {
  return readFileSync(path.resolve(TARGET_DIRECTORY, filePath), 'utf8');
}

function listNodeTexts(filePath: string, nodeType: string) {
  const { rootNode } = parser.parse(readSource(filePath));
  return rootNode.descendantsOfType(nodeType).map(({ text }) => text);
}

function listEnumCases(filePath: string) {
  return listNodeTexts(filePath, 'enum_entry').map((text) =>
    text.replace('case ', ''),
  );
}

function listStoredProperties(filePath: string) {
  return listNodeTexts(filePath, 'property_declaration').filter(
    (text) => !text.includes('{'),
  );
}

beforeAll(async () => {
  // React Native's preset defines `window`, so the library reads `document` on import.
  Object.assign(globalThis, { document: {} });
  const Parser: typeof TreeSitter = jest.requireActual('web-tree-sitter');
  await Parser.init();
  parser = new Parser();
  parser.setLanguage(
    await Parser.Language.load(
      readFileSync(
        require.resolve('tree-sitter-wasms/out/tree-sitter-swift.wasm'),
      ),
    ),
  );
});

describe('syntax', () => {
  it.each(SWIFT_FILES)('parses %s', (name) => {
    expect(parser.parse(readSource(name)).rootNode.hasError).toBe(false);
  });

  it('detects an unclosed declaration', () => {
    expect(
      parser.parse('struct Entry { let date: Date').rootNode.hasError,
    ).toBe(true);
  });
});

describe('agreement with TypeScript', () => {
  it('reads the storage keys that the app writes', () => {
    expect(listEnumCases('LastWalkEntry.swift')).toEqual(STORAGE_KEYS);
  });

  it('knows every wallpaper id', () => {
    expect(listEnumCases('Wallpaper.swift')).toEqual(
      WALLPAPERS.map(({ id }) => id),
    );
  });

  it('falls back to the default wallpaper', () => {
    expect(readSource('Wallpaper.swift')).toContain(
      `fallback = Wallpaper.${DEFAULT_WALLPAPER_ID}\n`,
    );
  });

  it('uses white text on the dark wallpapers', () => {
    const darkCases = WALLPAPERS.filter(({ isDark }) => isDark).map(
      ({ id }) => `.${id}`,
    );

    expect(readSource('Wallpaper.swift')).toContain(
      `darkWallpapers: Set<Wallpaper> = [${darkCases.join(', ')}]`,
    );
  });

  it.each([
    APP_GROUP_ID,
    GENERATE_URL,
    WIDGET_NAME,
    ...Object.values(homeWidget),
  ])('contains the string "%s"', (text) => {
    const literals = SWIFT_FILES.flatMap((name) =>
      listNodeTexts(name, 'line_str_text'),
    );

    expect(literals).toContain(text);
  });

  it('names only the colours and images of the target', () => {
    const references = SWIFT_FILES.map(readSource)
      .join()
      .matchAll(/(?:Color\(|Image\(decorative: )"(\w+)"/g);

    expect(
      Object.keys({ ...targetConfig.colors, ...targetConfig.images }),
    ).toEqual(expect.arrayContaining([...references].map(([, name]) => name)));
  });
});

it('decodes only the attributes that expo-live-activity sends', () => {
  const libraryDirectory = path.dirname(
    require.resolve('expo-live-activity/package.json'),
  );
  const sentProperties = listStoredProperties(
    path.join(libraryDirectory, 'ios/LiveActivityAttributes.swift'),
  );

  expect(sentProperties).toEqual(
    expect.arrayContaining(
      listStoredProperties('LiveActivityAttributes.swift'),
    ),
  );
});
