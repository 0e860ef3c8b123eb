import { buildRoute } from 'test/factories';
import { buildRouteMarkers } from './routeMarkers';

it.each([true, false])(
  'draws the start over every other marker when loop is %s',
  (loop) => {
    const markers = buildRouteMarkers(buildRoute({ loop }));

    expect(markers.at(-1)?.kind).toBe('start');
  },
);
