import {
  Images,
  LineLayer,
  ShapeSource,
  SymbolLayer,
  type LineLayerStyle,
} from '@rnmapbox/maps';
import { memo, type ReactElement } from 'react';

import { usePalette } from 'theme';
import type { MapViewProps, TraceChunk } from 'types/map';
import { toLineFeatures } from 'utils/geoJson';
import {
  ARROW_SPACING,
  CASING_WIDTH,
  DIRECT_LINE_DASHES,
  LINE_WIDTH,
  getLineColours,
} from '../mapAppearance';

const ARROW_IMAGES = {
  lightArrow: require('./images/arrow-light.png'),
  darkArrow: require('./images/arrow-dark.png'),
};

function buildStrokeStyle(
  lineColor: string,
  lineWidth: number,
): LineLayerStyle {
  return { lineColor, lineWidth, lineCap: 'round', lineJoin: 'round' };
}

/**
 * Mapbox stacks layers in the order they are added. The planned line and the return path
 * stay mounted, also when empty, so that they keep their order and anchor the trace's layers.
 */
export function WalkLines({
  plannedLine,
  traceChunks = [],
  returnPath,
}: Pick<
  MapViewProps,
  'plannedLine' | 'traceChunks' | 'returnPath'
>): ReactElement {
  return (
    <>
      <PlannedLine plannedLine={plannedLine} />
      <ReturnPath returnPath={returnPath} />
      {traceChunks.map((chunk) => (
        <TraceChunkLine key={chunk.id} chunk={chunk} />
      ))}
    </>
  );
}

const PlannedLine = memo(function PlannedLine({
  plannedLine,
}: Pick<MapViewProps, 'plannedLine'>): ReactElement {
  const palette = usePalette();
  const colours = getLineColours(palette);

  return (
    <>
      <Images images={ARROW_IMAGES} />
      <ShapeSource id='planned' shape={toLineFeatures([plannedLine])}>
        <LineLayer
          id='plannedCasing'
          style={buildStrokeStyle(colours.casing, CASING_WIDTH)}
        />
        <LineLayer
          id='planned'
          style={buildStrokeStyle(colours.planned, LINE_WIDTH)}
        />
        <SymbolLayer
          id='arrows'
          style={{
            symbolPlacement: 'line',
            symbolSpacing: ARROW_SPACING,
            iconImage: palette.isDark ? 'darkArrow' : 'lightArrow',
            iconAllowOverlap: true,
            iconIgnorePlacement: true,
          }}
        />
      </ShapeSource>
    </>
  );
});

const ReturnPath = memo(function ReturnPath({
  returnPath,
}: Pick<MapViewProps, 'returnPath'>): ReactElement {
  const colours = getLineColours(usePalette());
  const isDirect = returnPath?.isDirect;
  const lines = [returnPath?.geometry];

  return (
    <>
      <ShapeSource
        id='returnPath'
        shape={toLineFeatures(isDirect ? [] : lines)}
      >
        <LineLayer
          id='returnPathCasing'
          style={buildStrokeStyle(colours.casing, CASING_WIDTH)}
        />
        <LineLayer
          id='returnPath'
          style={buildStrokeStyle(colours.returnPath, LINE_WIDTH)}
        />
      </ShapeSource>
      <ShapeSource
        id='directReturnPath'
        shape={toLineFeatures(isDirect ? lines : [])}
      >
        <LineLayer
          id='directReturnPath'
          style={{
            lineColor: colours.returnPath,
            lineWidth: LINE_WIDTH,
            lineDasharray: DIRECT_LINE_DASHES,
          }}
        />
      </ShapeSource>
    </>
  );
});

/** One source per chunk, so that a new fix sends only the last chunk to the native map. */
const TraceChunkLine = memo(function TraceChunkLine({
  chunk,
}: {
  chunk: TraceChunk;
}): ReactElement {
  const colours = getLineColours(usePalette());
  const id = `trace-${chunk.id}`;

  // Every casing lies below every chunk's line, which hides the joins.
  return (
    <ShapeSource id={id} shape={toLineFeatures([chunk.geometry])}>
      <LineLayer
        id={`${id}-casing`}
        belowLayerID='returnPathCasing'
        style={buildStrokeStyle(colours.casing, CASING_WIDTH)}
      />
      <LineLayer
        id={id}
        belowLayerID='returnPath'
        style={buildStrokeStyle(colours.trace, LINE_WIDTH)}
      />
    </ShapeSource>
  );
});
