import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';

import { createSignedInStore } from 'test/createTestStore';
import { renderWithApp } from 'test/renderWithApp';
import type { LocationFix } from 'types/location';

const ENDPOINT = 'GET /geocode';
const PLACE = {
  name: 'Kaivokatu',
  kind: 'street',
  placeType: null,
  distanceM: null,
  lat: 60.17,
  lon: 24.94,
  category: null,
  detail: null,
};
const FIX = { lat: 60.1, lon: 24.9, timestampMs: 0, accuracyM: 5, speedMps: 0 };

async function searchFor(text: string) {
  fireEvent.changeText(
    await screen.findByLabelText('Place, street or address'),
    text,
  );
  await screen.findByText(`${PLACE.name} for ${text}`);
}

async function searchBeforeFirstFix() {
  const app = await createSignedInStore();
  const { server, locationProvider } = app.services;
  server.setHandler(ENDPOINT, ({ params }) => ({
    data: { items: [{ ...PLACE, name: `${PLACE.name} for ${params.q}` }] },
  }));
  let resolveFix: (fix: LocationFix) => void;
  locationProvider.getCurrentFix.mockReturnValue(
    new Promise((resolve) => (resolveFix = resolve)),
  );
  await renderWithApp(app);
  await userEvent.press(
    await screen.findByRole('button', { name: /^Start point/ }),
  );
  await searchFor('Kai');
  await act(async () => resolveFix(FIX));
  return server;
}

it('does not repeat the search when a location fix arrives', async () => {
  const server = await searchBeforeFirstFix();
  expect(server.getRequests(ENDPOINT)).toHaveLength(1);
});

it('searches near that fix after the next keystroke', async () => {
  const server = await searchBeforeFirstFix();
  await searchFor('Kaiv');
  expect(server.getRequests(ENDPOINT).at(-1)?.params).toEqual({
    q: 'Kaiv',
    lat: FIX.lat,
    lon: FIX.lon,
  });
});

async function openSearch(response: object, regions: object[] = []) {
  const app = await createSignedInStore();
  app.services.server.setHandler(ENDPOINT, () => ({ data: response }));
  app.services.server.setHandler('GET /regions', () => ({
    data: { items: regions },
  }));
  await renderWithApp(app);
  await screen.findByText('Current location');
  await userEvent.press(screen.getByRole('button', { name: /^Start point/ }));
  return screen.findByLabelText('Place, street or address');
}

it('shows the kind, area and distance of a result', async () => {
  const station = {
    ...PLACE,
    placeType: 'station',
    detail: 'Pasila, Helsinki',
    lat: 60.1987,
  };

  fireEvent.changeText(await openSearch({ items: [station] }), 'station');

  expect(
    await screen.findByRole('button', { name: /Kaivokatu/ }),
  ).toHaveTextContent(/Station · Pasila, Helsinki3\.2 km/);
});

it('says that there is no map of an uncovered city', async () => {
  fireEvent.changeText(
    await openSearch({ items: [], uncoveredCity: 'New York' }),
    'new york',
  );

  expect(
    await screen.findByText('There is no map of New York yet'),
  ).toBeOnTheScreen();
});

it('offers an earlier choice while the field is empty', async () => {
  fireEvent.changeText(await openSearch({ items: [PLACE] }), 'Kai');
  await userEvent.press(await screen.findByText(PLACE.name));

  await userEvent.press(
    await screen.findByRole('button', { name: 'Add a place' }),
  );

  expect(
    await screen.findByRole('button', { name: /^Kaivokatu/ }),
  ).toBeOnTheScreen();
});

it('lists the covered areas nearest first', async () => {
  const regions = [
    { name: 'Andorra', centre: { lat: 42.5, lon: 1.5 } },
    { name: 'Vancouver', centre: { lat: 49.3, lon: -123.1 } },
    { name: 'Leipzig', centre: { lat: 51.3, lon: 12.4 } },
  ].map((region) => ({ ...region, id: region.name, bounds: {} }));

  await openSearch({ items: [] }, regions);

  const rows = await screen.findAllByText(/Andorra|Vancouver|Leipzig/);
  expect(rows.map((row) => row.props.children)).toEqual([
    'Leipzig',
    'Andorra',
    'Vancouver',
  ]);
});
