import { screen, userEvent } from '@testing-library/react-native';

import type { MapViewProps } from 'types/map';
import type { WalkApp } from './walkApp';

export async function tapButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

/** The props of the last render of a map that `matchesProps` accepts. */
export function findMapProps(
  { services }: WalkApp,
  matchesProps: (props: MapViewProps) => unknown,
): MapViewProps {
  return services.MapView.mock.calls
    .map(([props]) => props)
    .findLast(matchesProps);
}
