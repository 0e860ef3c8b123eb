import { screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';

import { launchStore } from 'test/createTestStore';
import { renderWithApp } from 'test/renderWithApp';
import { CrashGuard } from './CrashGuard';

it('offers a way back after a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const Content = jest.fn().mockImplementation(() => {
    throw new Error('Render failed');
  });
  await renderWithApp(
    await launchStore(),
    <CrashGuard onError={jest.fn()}>
      <Content />
    </CrashGuard>,
  );
  Content.mockReturnValue(<Text>Recovered</Text>);

  await userEvent.press(screen.getByRole('button', { name: 'Back to Wend' }));

  expect(screen.getByText('Recovered')).toBeVisible();
});
