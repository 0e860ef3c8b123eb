import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { setFontScale } from 'test/setFontScale';
import { StatusView } from './StatusView';

it.each([
  [230, 1, 0],
  [500, 1, 1],
  [500, 2, 0],
])(
  'at a height of %d and a font scale of %d shows %d illustrations',
  (height, fontScale, expectedCount) => {
    setFontScale(fontScale);
    render(
      <StatusView title='Nothing found' illustration={<Text>Drawing</Text>} />,
    );

    fireEvent(screen.getByText('Nothing found'), 'layout', {
      nativeEvent: { layout: { height } },
    });

    expect(screen.queryAllByText('Drawing')).toHaveLength(expectedCount);
  },
);
