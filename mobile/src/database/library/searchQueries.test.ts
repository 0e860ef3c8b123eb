import { buildNote } from 'test/libraryFactories';
import { createSyncDevice, type SyncDevice } from 'test/syncDevice';
import { createSyncServerModel } from 'test/syncServerModel';
import { FIRST_PAGE_KEY, listRecordingPage } from './listQueries';

let device: SyncDevice;

beforeEach(async () => {
  device = await createSyncDevice(createSyncServerModel().api);
  await device.saveRecording({
    name: 'Pleißemühlgraben loop',
    notes: [buildNote({ text: 'Café d’Été, 100% shut; Парк' })],
  });
  await device.saveRecording({
    id: 'unnamed',
    startedAt: new Date('2026-05-31T19:00').toISOString(),
  });
});

async function searchIds(text: string) {
  const items = await listRecordingPage(device.database, FIRST_PAGE_KEY, text);
  return items.map(({ id }) => id);
}

it.each([
  'PLEISSEMUHL',
  'loop pleiße',
  "cafe d'ete",
  'Cafe\u0301',
  'парк',
  'loop shut',
  '%',
])('finds a walk by "%s"', async (text) => {
  expect(await searchIds(text)).toEqual(['walk-1']);
});

it.each(['_', "' OR 1=1 --", 'loop heron'])(
  'finds nothing for "%s"',
  async (text) => {
    expect(await searchIds(text)).toEqual([]);
  },
);

it('finds an unnamed walk by its default title', async () => {
  expect(await searchIds('sunday evening')).toEqual(['unnamed']);
});

it('does not search a deleted note', async () => {
  await device.changeNote('walk-1', 'note-1', null);
  expect(await searchIds('cafe')).toEqual([]);
});
