import { act, renderHook } from '@testing-library/react-native';

import { useExclusiveAction } from './useExclusiveAction';

it('ignores a second call made before the next render', () => {
  const action = jest.fn(() => new Promise(() => {}));
  const { result } = renderHook(useExclusiveAction);

  act(() => {
    void result.current.runExclusive(action);
    void result.current.runExclusive(action);
  });

  expect(action).toHaveBeenCalledTimes(1);
  expect(result.current.isRunning).toBe(true);
});

it('runs again after an action rejects', async () => {
  const action = jest.fn(() => Promise.reject(new Error('Write failed.')));
  const { result } = renderHook(useExclusiveAction);

  await act(() => result.current.runExclusive(action).catch(() => {}));
  await act(() => result.current.runExclusive(action).catch(() => {}));

  expect(action).toHaveBeenCalledTimes(2);
  expect(result.current.isRunning).toBe(false);
});
