import {
  useMemo,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';

import { MapSheetLayout } from 'components/map/MapSheetLayout';
import { useFitCamera } from 'hooks/map/useFitCamera';
import { createTraceChunks } from 'tracking/traceChunks';
import type { RecordingWithPoints } from 'types/library';
import type { MapViewProps } from 'types/map';
import { convertToLatLon } from 'utils/geo';
import { buildNoteMarkers } from 'utils/walk/noteMarkers';

interface Props extends PropsWithChildren {
  recording: Pick<RecordingWithPoints, 'id' | 'points' | 'notes'>;
  /** Adds to or replaces what the map draws. The camera still fits `recording`. */
  mapContent?: Pick<
    MapViewProps,
    'markers' | 'newStretches' | 'plannedLine' | 'traceChunks'
  >;
  footer: ReactNode;
  /** Floats over the map's top right corner. */
  corner?: ReactNode;
}

/** A finished walk's trace and notes on the map, over a sheet. */
export function RecordingMapLayout({
  recording: { id, points, notes },
  mapContent,
  ...layoutProps
}: Props): ReactElement {
  const traceChunks = useMemo(() => createTraceChunks(points), [points]);
  const markers = buildNoteMarkers(notes);
  // A note can lie off the trace, as when it was written during a pause.
  const cameraProps = useFitCamera(
    id,
    [...points, ...markers].map(convertToLatLon),
  );

  return (
    <MapSheetLayout
      mapProps={{
        ...cameraProps,
        traceChunks,
        markers,
        position: points.length === 1 ? points[0] : undefined,
        ...mapContent,
      }}
      {...layoutProps}
    />
  );
}
