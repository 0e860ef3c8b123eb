import { useBottomSheet } from '@gorhom/bottom-sheet';
import { render, screen, userEvent } from '@testing-library/react-native';

import 'i18n';
import { ExpandingHandle } from './SheetHandle';

jest.mock('@gorhom/bottom-sheet', () => ({ useBottomSheet: jest.fn() }));

it.each([
  [0, 'expand'],
  [1, 'collapse'],
] as const)('at snap point %d a press calls %s', async (index, method) => {
  const sheet = {
    animatedIndex: { get: () => index },
    collapse: jest.fn(),
    expand: jest.fn(),
  };
  (useBottomSheet as jest.Mock).mockReturnValue(sheet);
  render(<ExpandingHandle />);

  await userEvent.press(
    screen.getByRole('button', { name: 'Show more or less' }),
  );

  expect(sheet[method]).toHaveBeenCalledTimes(1);
});
