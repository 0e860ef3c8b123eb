import { screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { createSignedInStore } from 'test/createTestStore';
import { renderWithApp } from 'test/renderWithApp';
import { AppText } from './AppText';
import { DialogFrame } from './DialogFrame';
import { MapSheet } from './MapSheet';

async function renderSheet(footer: ReactElement): Promise<void> {
  await renderWithApp(
    await createSignedInStore(),
    <MapSheet footer={footer} onHeightChange={jest.fn()}>
      <AppText>Content</AppText>
    </MapSheet>,
  );
}

it('scales the scrolling content to 200%', async () => {
  await renderSheet(<AppText>Footer</AppText>);

  expect(screen.getByText('Content')).toHaveProp('maxFontSizeMultiplier', 2);
});

it('scales the pinned footer to 130%', async () => {
  await renderSheet(<AppText>Footer</AppText>);

  expect(screen.getByText('Footer')).toHaveProp('maxFontSizeMultiplier', 1.3);
});

it('scales a dialog that the footer opens to 200%', async () => {
  await renderSheet(
    <DialogFrame title='Title' onDismiss={jest.fn()}>
      <AppText>Message</AppText>
    </DialogFrame>,
  );

  expect(screen.getByText('Message')).toHaveProp('maxFontSizeMultiplier', 2);
});
