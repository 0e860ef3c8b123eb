import type { Note } from 'types/domain';
import type { MapMarker } from 'types/map';

export function buildNoteMarkers(notes: readonly Note[]): MapMarker[] {
  return notes.flatMap(({ id, text, lat, lon }) =>
    lat === null || lon === null
      ? []
      : [{ id, kind: 'note', label: text, lat, lon }],
  );
}
