import { screen, userEvent } from '@testing-library/react-native';

import { createSignedInStore } from 'test/createTestStore';
import { renderWithApp } from 'test/renderWithApp';

it('detaches the previous tab without unmounting it', async () => {
  await renderWithApp(await createSignedInStore());
  await screen.findByText('Current location');

  await userEvent.press(screen.getByRole('tab', { name: 'Settings' }));

  expect(screen.UNSAFE_queryAllByProps({ activityState: 0 })).not.toHaveLength(
    0,
  );
  expect(screen.queryByText('Current location')).toBeNull();
  expect(
    screen.getByText('Current location', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});
