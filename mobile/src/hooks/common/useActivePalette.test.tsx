import { act } from '@testing-library/react-native';

import { updatePreferences } from 'store/preferences/preferencesThunks';
import { createSignedInStore } from 'test/createTestStore';
import { renderWithApp } from 'test/renderWithApp';

it("passes a chosen theme on to the system's own views", async () => {
  const app = await createSignedInStore();
  await renderWithApp(app);

  await act(() => app.store.dispatch(updatePreferences({ theme: 'dark' })));

  expect(app.services.systemAppearance.setThemeMode).toHaveBeenLastCalledWith(
    'dark',
  );
});
