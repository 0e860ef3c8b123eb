import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextEntryDialog } from 'components/ui/TextEntryDialog';
import { MAX_FAVOURITE_NAME_LENGTH } from 'constants/limits';
import { useAppDispatch } from 'hooks/common/useStore';
import { libraryApi } from 'store/library/libraryApi';
import { deleteFavourite, renameFavourite } from 'store/library/libraryThunks';
import { DeleteDialog } from './DeleteDialog';

interface Props {
  favourite: { id: string; name: string };
  onClose(): void;
}

export function RenameFavouriteDialog({
  favourite,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isDeleted =
    libraryApi.useGetFavouriteQuery(favourite.id).currentData === null;
  return (
    <TextEntryDialog
      title={t('favourites.renameTitle')}
      fieldLabel={t('favourites.nameLabel')}
      initialText={favourite.name}
      maxLength={MAX_FAVOURITE_NAME_LENGTH}
      submitLabel={t('common.save')}
      blockedMessage={isDeleted ? t('favourites.deletedElsewhere') : undefined}
      onSubmit={(name) => dispatch(renameFavourite(favourite.id, name))}
      onClose={onClose}
    />
  );
}

export function DeleteFavouriteDialog({
  favourite,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <DeleteDialog
      title={t('favourites.deleteTitle')}
      message={t('favourites.deleteMessage', { name: favourite.name })}
      onDelete={() => dispatch(deleteFavourite(favourite.id))}
      onClose={onClose}
    />
  );
}
