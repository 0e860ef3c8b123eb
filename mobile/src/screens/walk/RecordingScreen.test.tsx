import { screen, userEvent } from '@testing-library/react-native';

import { createTestServices } from 'test/createTestServices';
import { createSignedInStore } from 'test/createTestStore';
import { renderWithApp } from 'test/renderWithApp';
import { setFontScale } from 'test/setFontScale';

const WARNING = 'Recording stops in the background';
const STOPWATCH = '00:00';

it.each([
  [1, [WARNING, STOPWATCH]],
  [2, [STOPWATCH, WARNING]],
])('at a font scale of %d shows %j in order', async (fontScale, expected) => {
  setFontScale(fontScale);
  const services = createTestServices();
  services.locationProvider.permission.access = 'whileUsing';
  await renderWithApp(await createSignedInStore({ services }));

  await userEvent.press(
    await screen.findByRole('tab', { name: 'Record a walk' }),
  );

  const texts = screen.getAllByText(new RegExp(`${WARNING}|${STOPWATCH}`));
  expect(texts.map((text) => text.props.children)).toEqual(expected);
});
