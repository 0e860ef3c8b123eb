import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { usePalette, type ColourRole } from 'theme';
import type { Turn } from 'tracking/course';

const GRID_SIZE = 36;
const MIRROR_TRANSFORM = `matrix(-1 0 0 1 ${GRID_SIZE} 0)`;

const STRAIGHT_PATH = 'M18 33V4M9 13l9-9 9 9';
const STEPS_PATH = 'M3 31h8v-8h7v-8h7V7h8';
const CROSSING_PATH = 'M18 33V4M11 11l7-7 7 7M3 19h7M26 19h7M3 27h7M26 27h7';
/** Each left turn's arrow, mirrored for the right turn. */
const SLIGHT_PATH = 'M25 33V24q0-4-3-7L10 5M10 17V5h12';
const TURN_PATH = 'M29 33V21q0-9-9-9H5M13 4l-8 8 8 8';
const SHARP_PATH = 'M29 33V5L7 27M7 15v12h12';
const U_TURN_PATH = 'M30 33V13a9 9 0 0 0-18 0v15M4 20l8 8 8-8';

const TURN_PATHS: Record<Turn['type'], string> = {
  straight: STRAIGHT_PATH,
  slight_left: SLIGHT_PATH,
  slight_right: SLIGHT_PATH,
  left: TURN_PATH,
  right: TURN_PATH,
  sharp_left: SHARP_PATH,
  sharp_right: SHARP_PATH,
  turn_around: U_TURN_PATH,
};

export type TurnShape = Pick<Turn, 'type' | 'wayKind'>;

function selectPath({ type, wayKind }: TurnShape): string {
  if (type === 'straight' && wayKind === 'steps') return STEPS_PATH;
  if (type === 'straight' && wayKind === 'crossing') return CROSSING_PATH;
  return TURN_PATHS[type];
}

interface Props {
  turn: TurnShape;
  size: number;
  colour: ColourRole;
}

/** Decorative. Ionicons has no turn arrows, and its return arrows read as U-turns. */
export function TurnArrow({ turn, size, colour }: Props): ReactElement {
  const palette = usePalette();
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${GRID_SIZE} ${GRID_SIZE}`}
    >
      <Path
        d={selectPath(turn)}
        transform={turn.type.endsWith('right') ? MIRROR_TRANSFORM : undefined}
        fill='none'
        stroke={palette[colour]}
        strokeWidth={4}
        strokeLinecap='round'
        strokeLinejoin='round'
      />
    </Svg>
  );
}
