import type { Palette } from 'theme';
import { drawElement, type Markup } from '../drawing/svg';
import { SCENE_WIDTH } from './backdrop';
import { drawLocationScene } from './locationScene';
import { drawPaywallScene } from './paywallScene';
import { drawPreferencesScene } from './preferencesScene';
import { drawSignInScene } from './signInScene';

/** The part of a scene that a box can show, and the edge that a shorter box keeps. */
interface Framing {
  viewBox: string;
  preserveAspectRatio: string;
}

const GROUND_FRAMING: Framing = {
  viewBox: `0 0 ${SCENE_WIDTH} 460`,
  preserveAspectRatio: 'xMidYMax slice',
};

const HORIZON_FRAMING: Framing = {
  viewBox: `0 120 ${SCENE_WIDTH} 370`,
  preserveAspectRatio: 'xMidYMid slice',
};

const SCENES = {
  signIn: { drawLayers: drawSignInScene, framing: GROUND_FRAMING },
  location: { drawLayers: drawLocationScene, framing: GROUND_FRAMING },
  preferences: { drawLayers: drawPreferencesScene, framing: GROUND_FRAMING },
  paywall: { drawLayers: drawPaywallScene, framing: HORIZON_FRAMING },
};

export type LandscapeScene = keyof typeof SCENES;

export function drawLandscape(scene: LandscapeScene, palette: Palette): Markup {
  const { drawLayers, framing } = SCENES[scene];
  return drawElement('svg', { ...framing }, drawLayers(palette));
}
