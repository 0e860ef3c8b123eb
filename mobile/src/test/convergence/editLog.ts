import { listNotes } from 'database/library/noteRepository';
import type { DeletedFavourite } from 'database/library/favouriteRepository';
import type { PreferenceChanges } from 'sync/localPreferences';
import type { RecordingPoint } from 'types/domain';
import { buildPoints } from '../libraryFactories';
import type { SyncDevice } from '../syncDevice';
import type { Edit } from './scenarios';

/** One change to one field, at its true time. An item's `isLive` counts as a field. */
export interface Write {
  itemId: string;
  field: string;
  value: unknown;
  timeMs: number;
}

export const PREFERENCES_ID = 'preferences';

const SETTINGS: [string, (count: number) => unknown][] = [
  ['weeklyGoalKm', (count) => count],
  ['widgetWallpaperId', (count) => `wallpaper-${count}`],
  ['stepFree', (count) => count % 2 === 0],
  ['hills', (count) => (count % 2 === 0 ? 'flatter' : 'hillier')],
];

/** Applies edits to devices, and records what the user did. */
export function createEditLog(devices: SyncDevice[]) {
  const writes: Write[] = [];
  const tracesById = new Map<string, RecordingPoint[]>();
  const deletedFavourites = new Map<SyncDevice, DeletedFavourite | null>();
  let editCount = 0;

  async function applyEdit({ type, deviceIndex, itemIndex, elapsedMs }: Edit) {
    const device = devices[deviceIndex];
    for (const each of devices) each.nowMs += elapsedMs;
    editCount += 1;
    const text = `edit-${editCount}`;
    const newId = `00000000-0000-4000-8000-${String(editCount).padStart(12, '0')}`;
    const pickItem = <Item>(items: Item[]): Item | undefined =>
      items[itemIndex % items.length];
    const logWrites = (itemId: string, fields: Record<string, unknown>) => {
      for (const [field, value] of Object.entries(fields)) {
        writes.push({ itemId, field, value, timeMs: device.nowMs });
      }
    };
    const favourite = pickItem(await device.listFavourites());
    const recording = pickItem(await device.listRecordings());
    const deletedFavourite = deletedFavourites.get(device);

    if (type === 'saveFavourite') {
      await device.saveFavourite(newId, text);
      logWrites(newId, { isLive: true, name: text });
    } else if (type === 'renameFavourite' && favourite) {
      await device.renameFavourite(favourite.id, text);
      logWrites(favourite.id, { isLive: true, name: text });
    } else if (type === 'walkFavourite' && favourite) {
      await device.walkFavourite(favourite.id, device.nowMs);
      logWrites(favourite.id, { lastWalkedAtMs: device.nowMs });
    } else if (type === 'replaceRoute' && favourite) {
      await device.replaceRoute(favourite.id, text);
      logWrites(favourite.id, { routeName: text });
    } else if (type === 'deleteFavourite' && favourite) {
      deletedFavourites.set(device, await device.deleteFavourite(favourite.id));
      logWrites(favourite.id, { isLive: false });
    } else if (type === 'restoreFavourite' && deletedFavourite) {
      const { id, name } = deletedFavourite.row;
      if (await device.findFavourite(id)) return;
      await device.restoreFavourite(deletedFavourite);
      logWrites(id, { isLive: true, name });
    } else if (type === 'saveRecording') {
      const points = buildPoints([[editCount, 0]]);
      await device.saveRecording({ id: newId, points });
      tracesById.set(newId, points);
      logWrites(newId, { isLive: true });
    } else if (type === 'deleteRecording' && recording) {
      await device.deleteRecording(recording.id);
      logWrites(recording.id, { isLive: false });
    } else if (type === 'renameRecording' && recording?.outline) {
      await device.renameRecording(recording.id, text);
      logWrites(recording.id, { isLive: true, name: text });
    } else if (type.endsWith('Note') && recording?.outline) {
      const existing = pickItem(await listNotes(device.database, recording.id));
      const noteId = type === 'addNote' ? newId : existing?.id;
      if (!noteId) return;
      const noteText = type === 'deleteNote' ? null : text;
      await device.changeNote(recording.id, noteId, noteText);
      logWrites(recording.id, { isLive: true, [noteId]: noteText });
    } else if (type === 'changeSetting') {
      const [name, createValue] = pickItem(SETTINGS)!;
      const setting = { [name]: createValue(editCount) };
      const isWalkOption = name in device.preferences.values.walkOptions;
      device.editPreferences(
        (isWalkOption
          ? { walkOptions: setting }
          : setting) as PreferenceChanges,
      );
      logWrites(PREFERENCES_ID, setting);
    }
  }

  return { writes, tracesById, applyEdit };
}
