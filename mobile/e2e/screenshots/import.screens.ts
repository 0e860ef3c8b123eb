import { buildGpxFile, buildTrackFile } from 'test/gpxFactories';
import { expect, test } from '../support/fixtures';
import { openTab, tapButton } from '../support/librarySteps';

const PARK_LOOP = [
  [60.1737, 24.9443],
  [60.1764, 24.9432],
  [60.1774, 24.9462],
  [60.1768, 24.9495],
  [60.1741, 24.9492],
  [60.1737, 24.9443],
];

function buildUpload(name: string, text: string) {
  return { name, mimeType: 'application/gpx+xml', buffer: Buffer.from(text) };
}

test('importing files', async ({ app, page, capture }) => {
  const routePoints = PARK_LOOP.map(
    ([lat, lon]) => `<rtept lat="${lat}" lon="${lon}"/>`,
  );
  await app.launchSignedIn();
  await openTab(page, 'Recordings');
  await page.getByRole('button', { name: 'Import GPX files' }).first().click();
  await capture('picking');

  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Choose files');
  await (
    await fileChooser
  ).setFiles([
    buildUpload(
      'Botanic garden loop.gpx',
      buildGpxFile(`<rte>${routePoints.join('')}</rte>`),
    ),
    buildUpload('morning.gpx', buildTrackFile('Morning on the shore')),
    buildUpload('morning copy.gpx', buildTrackFile('Morning on the shore')),
    buildUpload('holiday.kml', '<kml/>'),
  ]);
  await expect(
    page.getByRole('button', { name: 'Import 3 items' }),
  ).toBeVisible();
  await capture('preview');

  await tapButton(page, 'Import 3 items');
  await expect(page.getByText('Already in your recordings')).toBeVisible();
  await page.getByText('holiday.kml').scrollIntoViewIfNeeded();
  await capture('imported');
});
