import {
  drawCircle,
  drawGroup,
  drawShape,
  drawStroke,
  type Markup,
  type Point,
} from './svg';

/** The light comes from the right. */
export type Tones = readonly [lit: string, shaded: string];

/** The base of a tree, or the centre of a star, and its size. */
export type Placement = readonly [x: number, y: number, size: number];

function drawEach(placements: Placement[], children: Markup[]): Markup {
  return placements
    .map(([x, y, size]) => drawGroup([x, y], size, children))
    .join('');
}

/** Fills everything below `ridgePathData`, which runs from left to right. */
export function drawHill(ridgePathData: string, colour: string): Markup {
  return drawShape(`${ridgePathData}V600H-10Z`, colour);
}

export function drawMountains(
  placements: Placement[],
  [lit, shaded]: Tones,
  snow?: Tones,
): Markup {
  const rock = [
    drawShape('M-125 0L-58-58L-46-54L0-100L38-62L50-65L125 0Z', lit),
    drawShape('M-125 0L-58-58L-46-54L0-100L-7-68L8-48L-6-26L14 0Z', shaded),
  ];
  const cap = snow
    ? [
        drawShape('M0-100L31-69L19-72L13-60L3-69L-7-68Z', snow[0]),
        drawShape('M0-100L-7-68L-14-60L-19-70L-33-67Z', snow[1]),
      ]
    : [];
  return drawEach(placements, [...rock, ...cap]);
}

export function drawPines(
  placements: Placement[],
  [lit, shaded]: Tones,
): Markup {
  const leftSide = 'M0-100Q-6-82-15-68H-8Q-14-52-22-41H-13Q-19-25-29-12';
  return drawEach(placements, [
    drawShape('M-2.5-14H2.5V2H-2.5Z', shaded),
    drawShape(`${leftSide}H29Q19-25 13-41H22Q14-52 8-68H15Q6-82 0-100Z`, lit),
    drawShape(`${leftSide}H0Z`, shaded),
  ]);
}

export function drawRoundTrees(
  placements: Placement[],
  [lit, shaded]: Tones,
  trunk: string,
): Markup {
  return drawEach(placements, [
    drawCircle([0, -63], 37, lit),
    drawShape('M-6-99.5A37 37 0 1 0 30-41.3A40 40 0 0 1-6-99.5Z', shaded),
    drawStroke('M0 0V-62M0-34L14-50M0-44L-11-56', trunk, 4),
  ]);
}

export function drawPoplars(
  placements: Placement[],
  [lit, shaded]: Tones,
  trunk: string,
): Markup {
  const leftSide = 'M0-100C-11-88-18-60-18-40C-18-24-10-15 0-15';
  return drawEach(placements, [
    drawShape(`${leftSide}C10-15 18-24 18-40C18-60 11-88 0-100Z`, lit),
    drawShape(`${leftSide}Z`, shaded),
    drawStroke('M0 0V-48', trunk, 3),
  ]);
}

export function drawGrass(placements: Placement[], colour: string): Markup {
  return drawEach(placements, [
    drawStroke(
      'M0 0Q0-60 12-100M-26 0Q-32-40-56-66M26 0Q36-36 62-56',
      colour,
      13,
    ),
  ]);
}

export function drawFlowers(
  placements: Placement[],
  petal: string,
  stem: string,
): Markup {
  return drawEach(placements, [
    drawStroke('M0 0Q-8-40 0-80', stem, 8),
    drawCircle([0, -84], 19, petal),
  ]);
}

export function drawClouds(
  placements: Placement[],
  colour: string,
  opacity: number,
): Markup {
  return drawEach(placements, [
    drawShape(
      'M-43 0a7 7 0 0 1 0-14h12a15 15 0 0 1 21-9a19 19 0 0 1 35 9h18a7 7 0 0 1 0 14Z',
      colour,
      opacity,
    ),
  ]);
}

export function drawBirds(placements: Placement[], colour: string): Markup {
  return drawEach(placements, [
    drawStroke('M-50-16Q-20-30 0 0Q22-32 50-22', colour, 10),
  ]);
}

export function drawStars(placements: Placement[], colour: string): Markup {
  return drawEach(placements, [
    drawShape('M0-50Q8-8 50 0Q8 8 0 50Q-8 8-50 0Q-8-8 0-50Z', colour),
  ]);
}

/** Horizontal strokes, each centred on its placement. */
export function drawRipples(
  placements: Placement[],
  colour: string,
  thickness: number,
): Markup {
  const pathData = placements
    .map(([x, y, length]) => `M${x - length / 2} ${y}h${length}`)
    .join('');
  return drawStroke(pathData, colour, thickness);
}

export function drawSun(
  centre: Point,
  radius: number,
  colour: string,
  halo: string,
): Markup {
  return drawGroup(centre, radius, [
    drawCircle([0, 0], 235, halo, 0.12),
    drawCircle([0, 0], 158, halo, 0.2),
    drawCircle([0, 0], 100, colour),
  ]);
}

export function drawMoon(
  centre: Point,
  radius: number,
  colour: string,
): Markup {
  return drawGroup(centre, radius, [
    drawCircle([0, 0], 270, colour, 0.03),
    drawCircle([0, 0], 175, colour, 0.05),
    drawCircle([0, 0], 100, colour),
    drawCircle([-34, -26], 20, '#000000', 0.06),
    drawCircle([32, 34], 27, '#000000', 0.06),
    drawCircle([30, -46], 11, '#000000', 0.06),
    drawCircle([-36, 44], 9, '#000000', 0.06),
  ]);
}
