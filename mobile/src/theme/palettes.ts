export interface Palette {
  isDark: boolean;
  page: string;
  card: string;
  control: string;
  divider: string;
  text: string;
  secondaryText: string;
  action: string;
  onAction: string;
  selected: string;
  plannedLine: string;
  trace: string;
  destructive: string;
  destructiveFill: string;
  caution: string;
  cautionFill: string;
  scrim: string;
  park: string;
  historic: string;
  water: string;
  cafe: string;
  restaurant: string;
  viewpoint: string;
  mapLand: string;
  mapPark: string;
  mapWood: string;
  mapWater: string;
  mapBuilding: string;
  mapStreet: string;
  mapStreetCasing: string;
  mapBusyRoad: string;
  mapBusyRoadCasing: string;
  mapPath: string;
  mapRailway: string;
  mapLabel: string;
}

export type ColourRole = Exclude<keyof Palette, 'isDark'>;

export const LIGHT_PALETTE: Palette = {
  isDark: false,
  page: '#F6F5F0',
  card: '#FFFFFF',
  control: '#EEEDE6',
  divider: '#DEDDD4',
  text: '#17211C',
  secondaryText: '#59655E',
  action: '#17603F',
  onAction: '#FFFFFF',
  selected: '#E2F0E7',
  plannedLine: '#D9480F',
  trace: '#1C62D6',
  destructive: '#B3261E',
  destructiveFill: '#FBE9E7',
  caution: '#8A5A12',
  cautionFill: '#FBF0DA',
  scrim: '#10161399',
  park: '#2B7A3D',
  historic: '#8A5A12',
  water: '#0B6FA4',
  cafe: '#8B4A2B',
  restaurant: '#B0365B',
  viewpoint: '#6A47B8',
  mapLand: '#F1EEE6',
  mapPark: '#D3E8C3',
  mapWood: '#BBDBAB',
  mapWater: '#A9D3EC',
  mapBuilding: '#E2DDD1',
  mapStreet: '#FFFFFF',
  mapStreetCasing: '#D9D3C5',
  mapBusyRoad: '#FBE3AE',
  mapBusyRoadCasing: '#E3C384',
  mapPath: '#8C7A5B',
  mapRailway: '#B5B1A8',
  mapLabel: '#5E625C',
};

export const DARK_PALETTE: Palette = {
  isDark: true,
  page: '#101613',
  card: '#1A221E',
  control: '#26302B',
  divider: '#34403A',
  text: '#ECF1ED',
  secondaryText: '#A2AFA7',
  action: '#7BD6A4',
  onAction: '#0A2315',
  selected: '#1B3829',
  plannedLine: '#FF8A4C',
  trace: '#7FB2FF',
  destructive: '#FF9C94',
  destructiveFill: '#3B201E',
  caution: '#E3B968',
  cautionFill: '#342B17',
  scrim: '#000000B3',
  park: '#86D494',
  historic: '#E3B968',
  water: '#76C6F0',
  cafe: '#E0A583',
  restaurant: '#F59BB6',
  viewpoint: '#BBA4F5',
  mapLand: '#161D1A',
  mapPark: '#1C3626',
  mapWood: '#1A3F28',
  mapWater: '#153447',
  mapBuilding: '#222B27',
  mapStreet: '#3A4640',
  mapStreetCasing: '#161D1A',
  mapBusyRoad: '#5C553C',
  mapBusyRoadCasing: '#161D1A',
  mapPath: '#8FA08F',
  mapRailway: '#48514C',
  mapLabel: '#AEB9B1',
};

/** The colour that outlines map lines and markers, and that is legible on them. */
export function getCasingRole(palette: Palette): ColourRole {
  return palette.isDark ? 'page' : 'card';
}
