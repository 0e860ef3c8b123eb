import { Images, ShapeSource } from '@rnmapbox/maps';
import { memo, type ReactElement } from 'react';

import { usePalette } from 'theme';
import type { TraceChunk } from 'types/map';
import { toLineFeatures } from 'utils/geoJson';
import {
  LINE_IDS,
  LINE_STYLES,
  buildLineLayers,
  selectLines,
  type LineId,
  type LineProps,
} from '../style/lineLayers';
import { renderLayer } from './renderLayer';

const ARROW_IMAGES = {
  'plannedLine-light': require('../../../../assets/arrows/plannedLine-light.png'),
  'plannedLine-dark': require('../../../../assets/arrows/plannedLine-dark.png'),
  'action-light': require('../../../../assets/arrows/action-light.png'),
  'action-dark': require('../../../../assets/arrows/action-dark.png'),
};

/**
 * Mapbox stacks layers in the order they are added, so every line stays mounted, also when
 * empty. The empty trace line anchors the layers of the trace's chunks.
 */
export function WalkLines({
  traceChunks = [],
  ...lineProps
}: LineProps): ReactElement {
  return (
    <>
      <Images images={ARROW_IMAGES} />
      {LINE_IDS.map((id) => (
        <Line key={id} id={id} lineProps={lineProps} />
      ))}
      {traceChunks.map((chunk) => (
        <TraceChunkLine key={chunk.id} chunk={chunk} />
      ))}
    </>
  );
}

/** Sends its shape to the native map again only when the prop that it draws changes. */
const Line = memo(
  function Line({
    id,
    lineProps,
  }: {
    id: LineId;
    lineProps: LineProps;
  }): ReactElement {
    const layers = buildLineLayers(id, usePalette());
    return (
      <ShapeSource id={id} shape={toLineFeatures(selectLines(id, lineProps))}>
        {layers.map((layer) => renderLayer(layer))}
      </ShapeSource>
    );
  },
  (previous, next) => {
    const { prop } = LINE_STYLES[next.id];
    return previous.lineProps[prop] === next.lineProps[prop];
  },
);

/** One source per chunk, so that a new fix sends only the last chunk to the native map. */
const TraceChunkLine = memo(function TraceChunkLine({
  chunk,
}: {
  chunk: TraceChunk;
}): ReactElement {
  const layers = buildLineLayers('trace', usePalette());

  // Every casing lies below every chunk's stroke, which hides the joins.
  return (
    <ShapeSource
      id={`trace-${chunk.id}`}
      shape={toLineFeatures([chunk.geometry])}
    >
      {layers.map((layer) =>
        renderLayer({ ...layer, id: `${layer.id}-${chunk.id}` }, layer.id),
      )}
    </ShapeSource>
  );
});
