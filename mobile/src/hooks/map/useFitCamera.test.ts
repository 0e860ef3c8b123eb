import { act, renderHook } from '@testing-library/react-native';

import type { Geometry } from 'types/geo';
import { computeBounds } from 'utils/geo';
import { useFitCamera } from './useFitCamera';

const GEOMETRY: Geometry = [
  [60.17, 24.94],
  [60.18, 24.95],
];

function renderPannedCamera() {
  const hook = renderHook(
    (contentId: string) => useFitCamera(contentId, GEOMETRY),
    { initialProps: 'route-1' },
  );
  act(() => hook.result.current.onUserPan?.());
  return hook;
}

it('frees the camera after a pan', () => {
  expect(renderPannedCamera().result.current.camera).toEqual({ mode: 'free' });
});

it('fits again when contentId changes', () => {
  const { result, rerender } = renderPannedCamera();
  rerender('route-2');
  expect(result.current.camera).toEqual({
    mode: 'fit',
    bounds: computeBounds(GEOMETRY),
  });
});
