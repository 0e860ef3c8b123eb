import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from 'components/ui/IconButton';
import { FREE_MAX_FAVOURITE_COUNT } from 'constants/limits';
import { useRouteFavourite } from 'hooks/library/useRouteFavourite';
import type { Geometry } from 'types/geo';
import { showToast } from 'utils/toast';
import { DeleteDialog } from './DeleteDialog';

interface Props {
  routeId: string;
  /** The line that `onSave` saves, if it can differ from the stored one. */
  geometry?: Geometry;
  isDisabled?: boolean;
  onSave(): unknown;
}

/** Saves or removes a favourite. Asks first when a second tap could not save it again. */
export function FavouriteToggle({
  routeId,
  geometry,
  isDisabled,
  onSave,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { isSaved, isRemovalFinal, removeFavourite, undoRemoval } =
    useRouteFavourite(routeId, geometry);
  const [isConfirming, setIsConfirming] = useState(false);

  function toggleFavourite(): void {
    if (!isSaved) (undoRemoval ?? onSave)();
    else if (isRemovalFinal) setIsConfirming(true);
    else
      removeFavourite().catch(() =>
        showToast('error', t('library.deleteFailed')),
      );
  }

  return (
    <>
      <IconButton
        variant='filled'
        icon={isSaved ? 'star' : 'star-outline'}
        colour={isSaved ? 'action' : 'text'}
        label={t(isSaved ? 'routePreview.unsave' : 'routePreview.save')}
        isDisabled={isDisabled}
        isThrottled
        onPress={toggleFavourite}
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
