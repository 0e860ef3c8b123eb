import { waitFor } from '@testing-library/react-native';

import { requestSync } from 'store/library/syncThunks';
import { selectUnits } from 'store/preferences/preferencesSlice';
import {
  createSignedInStore,
  launchStore,
  serveAccount,
} from 'test/createTestStore';
import { buildUser } from 'test/factories';

it('does not register while signed out', async () => {
  const { services } = await launchStore();

  expect(services.push.register).not.toHaveBeenCalled();
});

it('registers when a session opens', async () => {
  const { services } = await createSignedInStore();

  expect(services.push.register).toHaveBeenCalledTimes(1);
});

it('syncs when a message arrives', async () => {
  const { store, services } = await createSignedInStore();
  await store.dispatch(requestSync());
  serveAccount(services, buildUser(), {
    units: 'mi',
    updatedAt: '2026-06-01T09:00:00.000Z',
  });

  services.push.emitMessage();

  await waitFor(() => expect(selectUnits(store.getState())).toBe('mi'));
});
