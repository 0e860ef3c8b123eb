import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';

import { deleteRecording, saveRecording } from 'store/library/libraryThunks';
import { requestSync } from 'store/library/syncThunks';
import { createSignedInStore, type TestApp } from 'test/createTestStore';
import { createErrorResponse } from 'test/fakeServer';
import { buildNote, buildRecording } from 'test/libraryFactories';
import { buildPageResponse, pullEmptyLibrary } from 'test/libraryServer';
import { renderWithApp } from 'test/renderWithApp';
import type { RecordingWithPoints } from 'types/library';
import { computeBounds } from 'utils/geo';

async function renderRecordings(recordings: RecordingWithPoints[]) {
  const app = await createSignedInStore();
  await pullEmptyLibrary(app);
  app.services.clock.nowMs = Date.parse('2026-06-04T12:00');
  for (const recording of recordings)
    await app.store.dispatch(saveRecording(recording));
  await renderWithApp(app);
  await userEvent.press(await screen.findByRole('tab', { name: 'Recordings' }));
  return app;
}

async function tapButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function renderDetail() {
  const app = await renderRecordings([
    buildRecording({ notes: [buildNote()] }),
  ]);
  await tapButton(/1 note/);
  return app;
}

async function renderDetailWithoutTrace() {
  const app = await renderRecordings([]);
  const { points: _points, ...recording } = buildRecording({
    notes: [buildNote()],
  });
  app.services.server.setHandler('GET /recordings', () =>
    buildPageResponse([
      {
        ...recording,
        name: null,
        nameUpdatedAt: null,
        needsPoints: false,
        deleted: false,
      },
    ]),
  );
  await act(() => app.store.dispatch(requestSync()));
  await tapButton(/1 note/);
  return app;
}

async function completeTraceDownload({ services, store }: TestApp) {
  services.server.setHandler('GET /recordings/walk-1', () => ({
    data: buildRecording(),
  }));
  await act(() => store.dispatch(requestSync()));
  await screen.findByRole('button', { name: 'Export as GPX' });
}

function buildWalkAt(localTime: string, distanceKm: number) {
  return buildRecording({
    id: localTime,
    startedAt: new Date(localTime).toISOString(),
    distanceKm,
  });
}

it.each([
  [403, 'quota_exceeded', /backup is full/],
  [429, 'rate_limited', /a lot of changes/],
] as const)(
  'says why a walk is not backed up after status %d %s',
  async (status, code, text) => {
    const { store, services } = await renderRecordings([buildRecording()]);
    services.server.setHandler('PUT /recordings/walk-1', () =>
      createErrorResponse(status, code),
    );

    await act(() => store.dispatch(requestSync()));

    expect(await screen.findByText(text)).toBeOnTheScreen();
  },
);

it('shows the empty state', async () => {
  await renderRecordings([]);
  expect(await screen.findByText('No walks recorded.')).toBeOnTheScreen();
});

it('does not show the empty state before the first sync', async () => {
  await renderWithApp(await createSignedInStore());
  await userEvent.press(await screen.findByRole('tab', { name: 'Recordings' }));

  await screen.findByText('Looking for your walks');
  expect(screen.queryByText('No walks recorded.')).toBeNull();
});

it('totals the walks since Monday', async () => {
  await renderRecordings([
    buildWalkAt('2026-05-31T23:00', 10),
    buildWalkAt('2026-06-01T00:30', 2),
    buildWalkAt('2026-06-03T18:00', 3.5),
  ]);
  expect(await screen.findByLabelText('Distance: 5.5 km')).toBeOnTheScreen();
});

it('lists the months, newest first', async () => {
  await renderRecordings([
    buildWalkAt('2026-05-20T10:00', 1),
    buildWalkAt('2026-06-02T10:00', 1),
  ]);
  const headings = await screen.findAllByRole('heading', { name: /2026/ });
  expect(headings.map((heading) => heading.props.children)).toEqual([
    'June 2026',
    'May 2026',
  ]);
});

describe('the detail', () => {
  it('edits a note', async () => {
    await renderDetail();
    await tapButton('Edit note: Bench by pond');
    fireEvent.changeText(screen.getByDisplayValue('Bench by pond'), 'Heron');
    await tapButton('Save');
    expect(
      await screen.findByRole('button', { name: 'Edit note: Heron' }),
    ).toBeOnTheScreen();
  });

  it('deletes a note after a confirmation', async () => {
    await renderDetail();
    await tapButton('Edit note: Bench by pond');
    await tapButton('Delete note');
    await tapButton('Delete');
    await waitFor(() => expect(screen.queryByText('Bench by pond')).toBeNull());
  });

  it('opens one share sheet after a double tap', async () => {
    const { services } = await renderDetail();
    services.sharing.shareFile.mockReturnValue(new Promise(() => undefined));
    await tapButton('Export as GPX');
    await tapButton('Export as GPX');
    expect(services.sharing.shareFile.mock.calls).toMatchObject([
      [
        {
          mimeType: 'application/gpx+xml',
          content: expect.stringContaining('Bench by pond'),
        },
      ],
    ]);
  });

  it('says when the open walk is deleted elsewhere', async () => {
    const { store } = await renderDetail();
    await act(() => store.dispatch(deleteRecording('walk-1')));
    expect(
      await screen.findByText('This walk has been deleted'),
    ).toBeOnTheScreen();
  });

  it('keeps typed text when the open walk is deleted elsewhere', async () => {
    const { store } = await renderDetail();
    await tapButton('Edit note: Bench by pond');
    fireEvent.changeText(screen.getByDisplayValue('Bench by pond'), 'Heron');

    await act(() => store.dispatch(deleteRecording('walk-1')));
    await screen.findByText('This walk has been deleted');

    expect(screen.getByDisplayValue('Heron')).toBeOnTheScreen();
  });

  it('says why a note cannot be saved once its walk is deleted elsewhere', async () => {
    const { store } = await renderDetail();
    await tapButton('Edit note: Bench by pond');

    await act(() => store.dispatch(deleteRecording('walk-1')));

    await screen.findByText(/deleted on another phone/);
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('keeps notes read-only until the trace has downloaded', async () => {
    await renderDetailWithoutTrace();
    expect(
      await screen.findByRole('button', { name: 'Add note' }),
    ).toBeDisabled();
  });

  it('enables notes once the trace has downloaded', async () => {
    const app = await renderDetailWithoutTrace();
    await screen.findByRole('button', { name: 'Add note' });
    await completeTraceDownload(app);
    expect(screen.getByRole('button', { name: 'Add note' })).toBeEnabled();
  });

  it('keeps a dialog open when the trace download completes', async () => {
    const app = await renderDetailWithoutTrace();
    await tapButton('Delete walk');
    await completeTraceDownload(app);
    expect(screen.getByRole('button', { name: 'Delete' })).toBeOnTheScreen();
  });

  it('fits the map to the notes until the trace has downloaded', async () => {
    const { services } = await renderDetailWithoutTrace();
    await screen.findByRole('button', { name: 'Add note' });

    const { lat, lon } = buildNote();
    const [{ camera }] = jest.mocked(services.MapView).mock.lastCall!;
    expect(camera).toEqual({
      mode: 'fit',
      bounds: computeBounds([[lat!, lon!]]),
    });
  });
});
