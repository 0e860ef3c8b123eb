import { act, screen } from '@testing-library/react-native';

import { launchStore } from 'test/createTestStore';
import { renderWithApp } from 'test/renderWithApp';
import { WalkMap } from './WalkMap';

async function renderMap() {
  const app = await launchStore();
  await renderWithApp(
    app,
    <WalkMap camera={{ mode: 'free' }} insets={{ top: 0, bottom: 300 }} />,
  );
  return (isAvailable: boolean) =>
    act(() =>
      screen
        .UNSAFE_getByType(app.services.MapView)
        .props.onTileAvailabilityChange(isAvailable),
    );
}

it('credits OpenStreetMap over a blank background too', async () => {
  const reportAvailability = await renderMap();

  reportAvailability(false);

  expect(screen.getByText('© OpenStreetMap contributors')).toBeOnTheScreen();
});

it('says when tiles are unavailable', async () => {
  const reportAvailability = await renderMap();

  reportAvailability(false);

  expect(screen.getByText('No map background')).toBeOnTheScreen();
});

it('removes the note when tiles load again', async () => {
  const reportAvailability = await renderMap();
  reportAvailability(false);

  reportAvailability(true);

  expect(screen.queryByText('No map background')).toBeNull();
});
