import { fireEvent, render, screen } from '@testing-library/react-native';

import { Touchable } from './Touchable';

let startMs = 0;

function renderButtons() {
  const onSecondPress = jest.fn();
  startMs += 10_000;
  render(
    <>
      <Touchable aria-label='Plain' onPress={onSecondPress} />
      <Touchable aria-label='Opener' onPress={() => {}} />
      <Touchable aria-label='Throttled' isThrottled onPress={onSecondPress} />
    </>,
  );
  return onSecondPress;
}

function tapButton(label: string, elapsedMs: number, pageX = 100) {
  // `fireEvent.press` would call the `onPress` prop directly; a click reaches Pressable.
  const button = screen.getByLabelText(label);
  fireEvent(button, 'click', {
    timeStamp: startMs + elapsedMs,
    nativeEvent: { pageX, pageY: 700 },
  });
}

it('ignores the second tap of a double tap that began on another control', () => {
  const onPress = renderButtons();

  tapButton('Opener', 0);
  tapButton('Throttled', 150);

  expect(onPress).not.toHaveBeenCalled();
});

it('accepts an immediate tap at another position', () => {
  const onPress = renderButtons();

  tapButton('Opener', 0);
  tapButton('Throttled', 150, 200);

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('accepts one press per timeout during continuous tapping', () => {
  const onPress = renderButtons();

  for (const elapsedMs of [0, 250, 500]) tapButton('Throttled', elapsedMs);

  expect(onPress).toHaveBeenCalledTimes(2);
});

it('accepts both taps without isThrottled', () => {
  const onPress = renderButtons();

  tapButton('Plain', 0);
  tapButton('Plain', 150);

  expect(onPress).toHaveBeenCalledTimes(2);
});
