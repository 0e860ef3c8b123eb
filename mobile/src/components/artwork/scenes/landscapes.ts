import type { Palette } from 'theme';
import { drawDocument, type Markup } from '../drawing/svg';
import { SCENE_HEIGHT, SCENE_WIDTH } from './backdrop';
import { drawLocationScene } from './locationScene';
import { drawPaywallScene } from './paywallScene';
import { drawPreferencesScene } from './preferencesScene';
import { drawSignInScene } from './signInScene';

const SCENES = {
  signIn: drawSignInScene,
  location: drawLocationScene,
  preferences: drawPreferencesScene,
  paywall: drawPaywallScene,
};

export type LandscapeScene = keyof typeof SCENES;

export function drawLandscape(scene: LandscapeScene, palette: Palette): Markup {
  return drawDocument(SCENE_WIDTH, SCENE_HEIGHT, SCENES[scene](palette));
}
