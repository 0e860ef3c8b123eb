import { useState } from 'react';

import { useServices } from 'services/servicesContext';

/** The item of a route that the map highlights. */
type RouteSelection =
  | { type: 'place' | 'warning'; id: string }
  | { type: 'profile'; offsetM: number };

export interface RouteSelectionState {
  placeId: string | undefined;
  warningId: string | undefined;
  profileOffsetM: number | undefined;
  /** Selects the item, or clears the selection if it is that item. */
  toggleItem(type: 'place' | 'warning', id: string): void;
  selectProfileOffset(offsetM: number): void;
}

/** The selection is cleared when `routeKey` changes. */
export function useRouteSelection(routeKey: string): RouteSelectionState {
  const { haptics } = useServices();
  const [selection, setSelection] = useState<RouteSelection | null>(null);
  const [selectedRouteKey, setSelectedRouteKey] = useState(routeKey);
  if (routeKey !== selectedRouteKey) {
    setSelectedRouteKey(routeKey);
    setSelection(null);
  }

  return {
    placeId: selection?.type === 'place' ? selection.id : undefined,
    warningId: selection?.type === 'warning' ? selection.id : undefined,
    profileOffsetM:
      selection?.type === 'profile' ? selection.offsetM : undefined,
    toggleItem(type, id) {
      haptics.playPattern('selection');
      setSelection((current) =>
        current?.type === type && current.id === id ? null : { type, id },
      );
    },
    selectProfileOffset: (offsetM) =>
      setSelection({ type: 'profile', offsetM }),
  };
}
