import {
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import { Polyline } from 'react-native-svg';

import type { MapViewProps } from 'types/map';
import { SvgMap } from './SvgMap';

const PROPS: MapViewProps = {
  camera: { mode: 'centre', centre: { lat: 0, lon: 0 }, zoom: 0 },
  insets: { top: 0, bottom: 0 },
  plannedLine: [
    [0, 0],
    [0, 90],
  ],
};
const EXPECTED_POINTS = '200.0,400.0 328.0,400.0';

beforeEach(async () => {
  await renderAsync(<SvgMap {...PROPS} />);
  await fireEventAsync(screen.getByTestId('map'), 'layout', {
    nativeEvent: { layout: { width: 400, height: 800 } },
  });
});

it('projects the planned line onto the screen', () => {
  expect(screen.UNSAFE_getByType(Polyline).props.points).toBe(EXPECTED_POINTS);
});

it('keeps its viewport when the camera becomes free', async () => {
  await screen.rerenderAsync(<SvgMap {...PROPS} camera={{ mode: 'free' }} />);

  expect(screen.UNSAFE_getByType(Polyline).props.points).toBe(EXPECTED_POINTS);
});
