import type { ReactElement } from 'react';

import { useSaveFavourite } from 'hooks/library/useSaveFavourite';
import type { Route } from 'types/domain';
import { FavouriteToggle } from './FavouriteToggle';

interface Props {
  route: Route;
}

export function FavouriteStar({ route }: Props): ReactElement {
  const saveRoute = useSaveFavourite();
  return (
    <FavouriteToggle
      routeId={route.id}
      geometry={route.geometry}
      onSave={() => saveRoute(route)}
    />
  );
}
