import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { StatusView } from './StatusView';

it.each([
  [230, 0],
  [500, 1],
])('at a height of %d shows %d illustrations', (height, expectedCount) => {
  render(
    <StatusView title='Nothing found' illustration={<Text>Drawing</Text>} />,
  );

  fireEvent(screen.getByText('Nothing found'), 'layout', {
    nativeEvent: { layout: { height } },
  });

  expect(screen.queryAllByText('Drawing')).toHaveLength(expectedCount);
});
