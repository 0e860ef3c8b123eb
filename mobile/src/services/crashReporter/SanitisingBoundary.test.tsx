import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { SanitisingBoundary } from './SanitisingBoundary';

function FailingScreen(): never {
  throw new TypeError('Bench by pond');
}

it('renders its children', () => {
  render(<Text>Home</Text>, { wrapper: SanitisingBoundary });

  expect(screen.getByText('Home')).toBeOnTheScreen();
});

it('rethrows a render error without its message', () => {
  expect(() =>
    render(<FailingScreen />, { wrapper: SanitisingBoundary }),
  ).toThrow(new Error('TypeError'));
});
