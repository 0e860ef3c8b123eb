import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from 'components/ui/IconButton';
import { FREE_MAX_FAVOURITE_COUNT } from 'constants/limits';
import { useRouteFavourite } from 'hooks/library/useRouteFavourite';
import type { Route } from 'types/domain';
import { DeleteDialog } from './DeleteDialog';

interface Props {
  route: Route;
}

/** Saves or removes `route`. Asks first when a second tap could not save it again. */
export function FavouriteStar({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const { isSaved, isRemovalFinal, toggleFavourite, removeFavourite } =
    useRouteFavourite(route);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <IconButton
        variant='filled'
        icon={isSaved ? 'star' : 'star-outline'}
        colour={isSaved ? 'action' : 'text'}
        label={t(isSaved ? 'routePreview.unsave' : 'routePreview.save')}
        onPress={isRemovalFinal ? () => setIsConfirming(true) : toggleFavourite}
      />
      {isConfirming && (
        <DeleteDialog
          title={t('favourites.deleteTitle')}
          message={t('favourites.finalRemovalMessage', {
            maxCount: FREE_MAX_FAVOURITE_COUNT,
          })}
          onDelete={removeFavourite}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
