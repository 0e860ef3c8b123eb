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
