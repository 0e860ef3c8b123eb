import { getCasingRole, type ColourRole, type Palette } from 'theme/palettes';
import type { Geometry } from 'types/geo';
import type { MapViewProps } from 'types/map';
import { ROUND_LINE_LAYOUT, type MapLayer } from './mapLayer';

/** The lines over the basemap, from bottom to top. Each names its source and its main layer. */
export const LINE_IDS = [
  'pastTraces',
  'otherRoutes',
  'warningStretches',
  'planned',
  'trace',
  'newStretches',
  'returnPath',
  'directReturnPath',
] as const;
export type LineId = (typeof LINE_IDS)[number];

export type LineProps = Pick<
  MapViewProps,
  | 'pastTraces'
  | 'otherRoutes'
  | 'warningStretches'
  | 'plannedLine'
  | 'traceChunks'
  | 'newStretches'
  | 'returnPath'
>;

/** The colours that have a direction arrow, which the renderer supplies under this name. */
export const ARROW_ROLES = ['plannedLine', 'action'] as const;

interface LineStyle {
  prop: keyof LineProps;
  colour: ColourRole;
  width: number;
  opacity?: number;
  /** Dash and gap, in line widths. */
  dashes?: number[];
  hasCasing?: boolean;
  hasArrows?: boolean;
}

const LINE_WIDTH = 5.5;
const CASING_MARGIN = 4;
const ARROW_SPACING = 110;

export const LINE_STYLES: Record<LineId, LineStyle> = {
  pastTraces: {
    prop: 'pastTraces',
    colour: 'trace',
    width: 2.5,
    opacity: 0.55,
  },
  otherRoutes: {
    prop: 'otherRoutes',
    colour: 'secondaryText',
    width: 4,
    opacity: 0.45,
  },
  warningStretches: {
    prop: 'warningStretches',
    colour: 'text',
    width: 18,
    opacity: 0.85,
  },
  planned: {
    prop: 'plannedLine',
    colour: 'plannedLine',
    width: LINE_WIDTH,
    hasCasing: true,
    hasArrows: true,
  },
  trace: {
    prop: 'traceChunks',
    colour: 'trace',
    width: LINE_WIDTH,
    hasCasing: true,
  },
  newStretches: {
    prop: 'newStretches',
    colour: 'viewpoint',
    width: LINE_WIDTH + 0.5,
  },
  returnPath: {
    prop: 'returnPath',
    colour: 'action',
    width: LINE_WIDTH,
    hasCasing: true,
    hasArrows: true,
  },
  directReturnPath: {
    prop: 'returnPath',
    colour: 'action',
    width: LINE_WIDTH,
    dashes: [1, 1.5],
  },
};

export function selectLines(id: LineId, props: LineProps): Geometry[] {
  switch (id) {
    case 'planned':
      return props.plannedLine ? [props.plannedLine] : [];
    case 'trace':
      return props.traceChunks?.map((chunk) => chunk.geometry) ?? [];
    case 'returnPath':
      return props.returnPath?.isDirect === false
        ? [props.returnPath.geometry]
        : [];
    case 'directReturnPath':
      return props.returnPath?.isDirect ? [props.returnPath.geometry] : [];
    default:
      return props[id] ?? [];
  }
}

export function getArrowImageName(palette: Palette, role: ColourRole): string {
  return `${role}-${palette.isDark ? 'dark' : 'light'}`;
}

/** The casing, stroke and arrows of one line, from bottom to top. */
export function buildLineLayers(id: LineId, palette: Palette): MapLayer[] {
  const {
    colour,
    width,
    opacity = 1,
    dashes,
    hasCasing,
    hasArrows,
  } = LINE_STYLES[id];
  const casing: MapLayer = {
    id: `${id}Casing`,
    type: 'line',
    layout: ROUND_LINE_LAYOUT,
    paint: {
      'line-color': palette[getCasingRole(palette)],
      'line-width': width + CASING_MARGIN,
    },
  };
  const stroke: MapLayer = {
    id,
    type: 'line',
    layout: dashes ? {} : ROUND_LINE_LAYOUT,
    paint: {
      'line-color': palette[colour],
      'line-width': width,
      'line-opacity': opacity,
      ...(dashes && { 'line-dasharray': dashes }),
    },
  };
  const arrows: MapLayer = {
    id: `${id}Arrows`,
    type: 'symbol',
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': ARROW_SPACING,
      'icon-image': getArrowImageName(palette, colour),
      'icon-allow-overlap': true,
      'icon-ignore-placement': true,
    },
  };
  return [
    ...(hasCasing ? [casing] : []),
    stroke,
    ...(hasArrows ? [arrows] : []),
  ];
}
