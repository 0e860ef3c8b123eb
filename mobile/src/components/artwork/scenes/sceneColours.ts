import type { BuildingColours, WalkerColours } from '../drawing/landmarks';
import type { Tones } from '../drawing/nature';

export interface SceneColours {
  sky: string[];
  cloud: string;
  mountain: Tones;
  peak: Tones;
  snow: Tones;
  /** From the farthest to the nearest. */
  hills: readonly [string, string, string, string, string];
  farTree: Tones;
  pine: Tones;
  leaf: Tones;
  blossom: Tones;
  trunk: string;
  water: string[];
  ripple: string;
  reflection: string;
  footpath: string;
  highlight: string;
  accent: Tones;
  building: BuildingColours;
  walker: WalkerColours;
}

const DAY_COLOURS: SceneColours = {
  sky: ['#F6C283', '#F9D9A6', '#FDEFD2'],
  cloud: '#FFF6E2',
  mountain: ['#E6CFA6', '#CFC39F'],
  peak: ['#A3B8A4', '#7C9C92'],
  snow: ['#FFFFFF', '#DCE5DC'],
  hills: ['#AFC5A0', '#8FB596', '#62A077', '#3F8560', '#17603F'],
  farTree: ['#6FA182', '#5C9173'],
  pine: ['#1D6B47', '#0F4A31'],
  leaf: ['#B5D086', '#8DB86F'],
  blossom: ['#F6B455', '#EC9440'],
  trunk: '#123D2A',
  water: ['#D5E9DF', '#8FC6D0'],
  ripple: '#EFF8F0',
  reflection: '#F6A96B',
  footpath: '#F7E6BE',
  highlight: '#FFF6E2',
  accent: ['#F07F45', '#DE6430'],
  building: {
    wall: ['#FFF8E8', '#E2C79A'],
    roof: ['#E9703A', '#C9552A'],
    window: '#24483A',
  },
  walker: {
    jacket: '#E4581C',
    backpack: '#F6B455',
    trousers: '#14301F',
    skin: '#E9B48A',
  },
};

const NIGHT_COLOURS: SceneColours = {
  sky: ['#0D1726', '#18304A', '#3E6470'],
  cloud: '#3A5A72',
  mountain: ['#34566A', '#2A485C'],
  peak: ['#4A7079', '#345661'],
  snow: ['#DDE6E0', '#9FB6B8'],
  hills: ['#2D5459', '#27504D', '#255143', '#1F4637', '#183428'],
  farTree: ['#1F4444', '#193A3B'],
  pine: ['#17382C', '#0C231B'],
  leaf: ['#45876A', '#316C54'],
  blossom: ['#B98A52', '#966A40'],
  trunk: '#0A1C15',
  water: ['#47727F', '#24495E'],
  ripple: '#6A97A2',
  reflection: '#E6DFC0',
  footpath: '#6F8D78',
  highlight: '#F4E9C8',
  accent: ['#FF9A5C', '#EE7C3E'],
  building: {
    wall: ['#A9B8B0', '#788E8B'],
    roof: ['#C8703F', '#96502F'],
    window: '#FFD98A',
  },
  walker: {
    jacket: '#FF8A4C',
    backpack: '#E3B968',
    trousers: '#0A1C15',
    skin: '#E0B08C',
  },
};

export function getSceneColours(isDark: boolean): SceneColours {
  return isDark ? NIGHT_COLOURS : DAY_COLOURS;
}
