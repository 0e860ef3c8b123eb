import { screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { MAX_GPX_SIZE_BYTES } from 'gpx/gpxError';
import { createSignedInStore } from 'test/createTestStore';
import { buildTrackFile } from 'test/gpxFactories';
import { renderWithApp } from 'test/renderWithApp';

function buildFile(text: string, sizeBytes = text.length) {
  return {
    name: 'walk.gpx',
    getSizeBytes: () => sizeBytes,
    readText: jest.fn(async () => text),
    deleteCopy: jest.fn(),
  };
}

function buildRouteFile(stepM: number) {
  return buildFile(
    buildTrackFile(`Route ${stepM}`, { stepM, formatTime: null }),
  );
}

async function openWithWend(file: ReturnType<typeof buildFile>) {
  const app = await createSignedInStore();
  app.services.files.openFile.mockReturnValue(file);
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('content://files/7');
  await renderWithApp(app);
  return app;
}

async function pickMoreFiles(app, files: ReturnType<typeof buildFile>[]) {
  app.services.files.pickFiles.mockResolvedValue(files);
  await userEvent.press(
    await screen.findByRole('button', { name: 'Choose more files' }),
  );
}

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

it('previews an opened file and saves it on Import', async () => {
  await openWithWend(buildFile(buildTrackFile('Harbour')));
  expect(await screen.findByText(/12 Mar 2024 · 1.0 km/)).toBeOnTheScreen();

  await pressButton('Import');

  expect(await screen.findByText('Added to Recordings')).toBeOnTheScreen();
});

it.each([
  ['Already in your recordings', () => buildFile(buildTrackFile('Harbour'))],
  ['Already a favourite', () => buildRouteFile(10)],
])(
  'says "%s" for a second import of a file',
  async (expectedText, createFile) => {
    const app = await openWithWend(createFile());
    await pressButton('Import');

    await pickMoreFiles(app, [createFile()]);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

it.each([
  ['route', { formatTime: null }, 'walk'],
  ['walk', {}, /^\w+day \w+ walk$/],
])(
  'previews an unnamed %s under the name that it will get',
  async (_type, options, expectedTitle) => {
    await openWithWend(buildFile(buildTrackFile('', options)));

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  },
);

it('imports routes up to the free limit', async () => {
  const app = await openWithWend(buildRouteFile(10));
  await pickMoreFiles(app, [11, 12, 13].map(buildRouteFile));

  await pressButton('Import 4 items');

  expect(
    await screen.findByText('Your free favourites are full'),
  ).toBeOnTheScreen();
  expect(screen.getAllByText('Added to Favourites')).toHaveLength(3);
});

it('rejects an oversized file without reading it', async () => {
  const file = buildFile('', MAX_GPX_SIZE_BYTES + 1);

  await openWithWend(file);

  expect(await screen.findByText(/larger than 30 MB/)).toBeOnTheScreen();
  expect(file.readText).not.toHaveBeenCalled();
});

it("removes the app's copy of a file after reading it", async () => {
  const file = buildFile(buildTrackFile('Harbour'));

  await openWithWend(file);

  await screen.findByText('Harbour');
  expect(file.deleteCopy).toHaveBeenCalled();
});
