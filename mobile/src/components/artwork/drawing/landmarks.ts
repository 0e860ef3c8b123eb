import type { Tones } from './nature';
import {
  drawCircle,
  drawGroup,
  drawShape,
  drawStroke,
  type Markup,
  type Point,
} from './svg';

export interface BuildingColours {
  wall: Tones;
  roof: Tones;
  window: string;
}

export interface WalkerColours {
  jacket: string;
  backpack: string;
  trousers: string;
  skin: string;
}

export function drawWalker(
  base: Point,
  height: number,
  { jacket, backpack, trousers, skin }: WalkerColours,
): Markup {
  return drawGroup(base, height, [
    drawStroke('M0-44L-5-23L-17-4l6 3M1-44L11-25L14-3h7', trousers, 8),
    drawStroke('M-9-70L-12-54', backpack, 16),
    drawStroke('M3-71L0-49', jacket, 18),
    drawStroke('M5-70L12-57L23-55', jacket, 7),
    drawStroke('M25-62L33 0', trousers, 2),
    drawCircle([25, -55], 3.6, skin),
    drawCircle([7, -89], 8, skin),
    drawShape('M-2-91a9 9 0 0 1 18-1l5 2.5Z', trousers),
  ]);
}

export function drawPin(
  tip: Point,
  height: number,
  [lit, shaded]: Tones,
  centre: string,
): Markup {
  const leftSide = 'M0 0C-12-18-36-38-36-64A36 36 0 0 1 0-100';
  return drawGroup(tip, height, [
    drawShape(`${leftSide}A36 36 0 0 1 36-64C36-38 12-18 0 0Z`, lit),
    drawShape(`${leftSide}Z`, shaded),
    drawCircle([0, -64], 14, centre),
  ]);
}

export function drawCottage(
  base: Point,
  height: number,
  { wall, roof, window }: BuildingColours,
): Markup {
  return drawGroup(base, height, [
    drawShape('M-44-106h13v30h-13Z', wall[1]),
    drawShape('M-72-52H2V4H-72Z', wall[1]),
    drawShape('M0-52L34-94L68-52V4H0Z', wall[0]),
    drawShape('M-80-48L-44-96H34L-2-48Z', roof[1]),
    drawStroke('M34-94L73-48', roof[0], 6),
    drawShape(
      'M24 4v-28a10 10 0 0 1 20 0V4ZM-58-34h16v18h-16ZM-30-34h16v18h-16Z',
      window,
    ),
  ]);
}

export function drawCafe(
  base: Point,
  height: number,
  { wall, roof, window }: BuildingColours,
): Markup {
  const awningStripes = [-60, -40, -20, 0, 20, 40].map((x, index) =>
    drawShape(
      `M${x * 0.88}-74h17.6L${x + 20}-52a10 9 0 0 1-20 0Z`,
      index % 2 === 0 ? roof[0] : wall[0],
    ),
  );
  return drawGroup(base, height, [
    drawShape('M-52-92H52V4H-52Z', wall[1]),
    drawStroke('M-54-94H54', roof[1], 8),
    drawShape('M-40-56H6V-16H-40ZM18-56H40V4H18Z', window),
    ...awningStripes,
    drawStroke('M88 2V-50M76-18h24', wall[0], 3.5),
    drawShape('M62-46a26 20 0 0 1 52 0Z', roof[0]),
  ]);
}

export function drawCastle(
  base: Point,
  height: number,
  { wall, roof, window }: BuildingColours,
): Markup {
  return drawGroup(base, height, [
    drawShape('M-46 6V-34h7v6h7v-6h7v6h7v-6h7V6Z', wall[1]),
    drawShape('M12 6V-26h14V-42H44V6Z', wall[1]),
    drawShape('M23-41L35-62L47-41Z', roof[1]),
    drawShape('M-14 6V-60H14V6Z', wall[0]),
    drawStroke('M0-86V-102', roof[1], 1.6),
    drawShape('M0-103l15 4.5L0-94ZM-19-59L0-90L19-59Z', roof[0]),
    drawShape('M-19-59L0-90V-59Z', roof[1]),
    drawShape(
      'M-7 6V-12a7 7 0 0 1 14 0V6ZM-3.5-38v-8a3.5 3.5 0 0 1 7 0v8ZM32-24v-7a3 3 0 0 1 6 0v7Z',
      window,
    ),
  ]);
}

export function drawSailboat(
  base: Point,
  height: number,
  [lit, shaded]: Tones,
  hull: string,
): Markup {
  return drawGroup(base, height, [
    drawShape('M3-100Q36-66 42-20H3Z', lit),
    drawShape('M-3-84L-36-20H-3Z', shaded),
    drawShape('M-44-14H48Q42 0 28 0H-28Q-40 0-44-14Z', hull),
  ]);
}

export function drawFlag(
  base: Point,
  height: number,
  cloth: string,
  pole: string,
): Markup {
  return drawGroup(base, height, [
    drawShape('M0-98L58-76L0-54Z', cloth),
    drawStroke('M0 0V-98', pole, 7),
  ]);
}
