import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { saveRecording } from 'store/library/libraryThunks';
import { selectPreferences } from 'store/preferences/preferencesSlice';
import { createSignedInStore } from 'test/createTestStore';
import { buildNote, buildRecording } from 'test/libraryFactories';
import { pullEmptyLibrary } from 'test/libraryServer';
import { renderWithApp } from 'test/renderWithApp';
import { tapButton } from 'test/walkScreens';

/** Today is Thursday 4 June. Every walk has the same trace of 1 km. */
const WALKS = [
  ['2025-11-03T10:00', 7],
  ['2026-05-31T23:00', 10],
  ['2026-06-01T00:30', 2],
  ['2026-06-03T18:00', 3.5],
] as const;
const INDEXER_WAIT = { timeout: 10_000 };

async function renderHistory({
  firstWeekday = 1,
  weeklyGoalKm = null as number | null,
} = {}) {
  const app = await createSignedInStore({ preferences: { weeklyGoalKm } });
  await pullEmptyLibrary(app);
  app.services.clock.nowMs = Date.parse('2026-06-04T12:00');
  app.services.locale.getFirstWeekday.mockReturnValue(firstWeekday);
  for (const [time, distanceKm] of WALKS) {
    const startedAt = new Date(time).toISOString();
    const notes = distanceKm === 2 ? [buildNote({ recordingId: time })] : [];
    await app.store.dispatch(
      saveRecording(buildRecording({ id: time, startedAt, distanceKm, notes })),
    );
  }
  await renderWithApp(app);
  await userEvent.press(await screen.findByRole('tab', { name: 'Recordings' }));
  return app;
}

async function selectOption(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

async function searchFor(text: string) {
  await tapButton('Search walks and notes');
  fireEvent.changeText(screen.getByPlaceholderText(/^Search walks/), text);
}

it('starts the week on the first weekday of the locale', async () => {
  await renderHistory({ firstWeekday: 0 });
  expect(await screen.findByLabelText('Distance: 15.5 km')).toBeOnTheScreen();
});

it('totals the period of a tapped bar', async () => {
  await renderHistory();
  await selectOption('Year');
  await selectOption(/^Last year/);
  expect(screen.getByLabelText('Distance: 7.0 km')).toBeOnTheScreen();
});

it('pages to earlier weeks', async () => {
  await renderHistory();
  await screen.findByLabelText('Distance: 5.5 km');
  await tapButton('Earlier weeks');
  expect(
    screen.getByRole('radio', { name: /^Week of/, checked: true }),
  ).toBeOnTheScreen();
});

it('stores a weekly goal in the preferences', async () => {
  const { store } = await renderHistory();
  await tapButton('Set a weekly goal');
  fireEvent.changeText(screen.getByLabelText('Kilometres a week'), '12,5');
  await tapButton('Save');
  await screen.findByText('of 12.5 km goal');
  expect(selectPreferences(store.getState()).weeklyGoalKm).toBe(12.5);
});

it('shows the weeks in a row that met the goal', async () => {
  await renderHistory({ weeklyGoalKm: 5 });
  expect(await screen.findByLabelText('Weeks in a row: 2')).toBeOnTheScreen();
});

it('says how many walks remain to the goal', async () => {
  await renderHistory({ weeklyGoalKm: 12 });
  await tapButton(/^Wednesday evening walk/);
  expect(
    await screen.findByText('2 more walks like this reach your goal'),
  ).toBeOnTheScreen();
});

it('draws every trace on the map of all walks', async () => {
  const { services } = await renderHistory();
  await screen.findByText('1.0 km of different streets', {}, INDEXER_WAIT);
  await tapButton(/^Everywhere/);
  await screen.findByRole('button', { name: 'Generate a new walk' });
  expect(services.MapView.mock.lastCall[0].pastTraces).toHaveLength(4);
});

it('marks the new streets of a walk', async () => {
  const { services } = await renderHistory();
  await searchFor('monday morning');
  await tapButton(/^Monday morning walk/);
  await screen.findByText('1.0 km of new streets');
  expect(services.MapView.mock.lastCall[0].newStretches).toHaveLength(1);
});

it('renames a saved walk', async () => {
  await renderHistory();
  await tapButton(/^Wednesday evening walk/);
  await tapButton('Rename walk');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Herons');
  await tapButton('Save');
  expect(
    await screen.findByRole('heading', { name: 'Herons' }),
  ).toBeOnTheScreen();
});

it('shows the note that a search found', async () => {
  await renderHistory();
  await searchFor('POND');
  expect(await screen.findByText('Bench by pond')).toBeOnTheScreen();
});

it('says that a search found nothing', async () => {
  await renderHistory();
  await searchFor('heron');
  expect(await screen.findByText('Nothing matches “heron”')).toBeOnTheScreen();
});
