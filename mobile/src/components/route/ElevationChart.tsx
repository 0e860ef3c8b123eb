import { area, curveMonotoneX } from 'd3-shape';
import type { ReactElement } from 'react';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { usePalette } from 'theme';
import {
  interpolateHeightM,
  type ElevationProfile,
} from 'utils/route/elevation';

export const CHART_HEIGHT = 48;
const CURSOR_RADIUS = 5;
/** Leaves room for the cursor above and below the line. */
const VERTICAL_PADDING = CURSOR_RADIUS + 1;
/** A smaller range would draw a flat walk as hills. */
const MIN_HEIGHT_RANGE_M = 30;

interface Props {
  profile: ElevationProfile;
  width: number;
  cursorOffsetM: number | undefined;
}

export function ElevationChart({
  profile,
  width,
  cursorOffsetM,
}: Props): ReactElement {
  const palette = usePalette();
  const [lengthM] = profile[profile.length - 1];
  const heightsM = profile.map(([, heightM]) => heightM);
  const minHeightM = Math.min(...heightsM);
  const rangeM = Math.max(
    Math.max(...heightsM) - minHeightM,
    MIN_HEIGHT_RANGE_M,
  );
  const scaleX = (offsetM: number): number => (offsetM / lengthM) * width;
  const scaleY = (heightM: number): number =>
    VERTICAL_PADDING +
    (1 - (heightM - minHeightM) / rangeM) *
      (CHART_HEIGHT - 2 * VERTICAL_PADDING);
  const shape = area()
    .x(([offsetM]) => scaleX(offsetM))
    .y0(CHART_HEIGHT)
    .y1(([, heightM]) => scaleY(heightM))
    .curve(curveMonotoneX);
  const areaPath = shape(profile) ?? '';
  const linePath = shape.lineY1()(profile) ?? '';

  return (
    <Svg aria-hidden width={width} height={CHART_HEIGHT}>
      <Path d={areaPath} fill={palette.plannedLine} fillOpacity={0.14} />
      <Path
        d={linePath}
        fill='none'
        stroke={palette.plannedLine}
        strokeWidth={2}
      />
      {cursorOffsetM !== undefined && (
        <>
          <Line
            x1={scaleX(cursorOffsetM)}
            x2={scaleX(cursorOffsetM)}
            y1={0}
            y2={CHART_HEIGHT}
            stroke={palette.text}
          />
          <Circle
            cx={scaleX(cursorOffsetM)}
            cy={scaleY(interpolateHeightM(profile, cursorOffsetM))}
            r={CURSOR_RADIUS}
            fill={palette.text}
          />
        </>
      )}
    </Svg>
  );
}
