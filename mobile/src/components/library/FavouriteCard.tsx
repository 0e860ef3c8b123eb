import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CATEGORY_ICONS } from 'constants/categories';
import { useFormat } from 'hooks/common/useFormat';
import { useAppSelector } from 'hooks/common/useStore';
import type { OpenRowProps } from 'hooks/library/useOpenRow';
import { selectIsFavouriteOffline } from 'store/offline/offlineMapsSlice';
import type { FavouriteListItem } from 'types/library';
import { formatLastWalked } from 'utils/calendar';
import { joinQuantity } from 'utils/format';
import { LibraryCard, type CardTag } from './LibraryCard';
import { ItemThumbnail } from './ItemThumbnail';
import type { RowAction } from './SwipeRow';

interface Props extends OpenRowProps {
  favourite: FavouriteListItem;
  isReadOnly: boolean;
  todayMs: number;
  onPress(): void;
  onRename(): void;
  onDelete(): void;
}

export function FavouriteCard({
  favourite,
  isReadOnly,
  todayMs,
  onRename,
  onDelete,
  ...cardProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const isOffline = useAppSelector((state) =>
    selectIsFavouriteOffline(state, favourite.id),
  );
  const distance = joinQuantity(formatDistance(favourite.distanceKm));

  const categoryTags = favourite.categories.map((category): CardTag => ({
    label: t(`categories.plural.${category}`),
    icon: CATEGORY_ICONS[category],
    colour: category,
  }));
  const offlineTag: CardTag = {
    label: t('offlineMap.ready'),
    icon: 'arrow-down-circle',
    colour: 'secondaryText',
  };
  const readOnlyTag: CardTag = {
    label: t('favourites.readOnly'),
    icon: 'lock-closed',
    colour: 'secondaryText',
  };
  const renameAction: RowAction = {
    label: t('favourites.rename'),
    icon: 'create-outline',
    onPress: onRename,
  };
  const deleteAction: RowAction = {
    label: t('common.delete'),
    icon: 'trash-outline',
    isDestructive: true,
    onPress: onDelete,
  };

  return (
    <LibraryCard
      thumbnail={<ItemThumbnail type='favourite' item={favourite} />}
      title={favourite.name}
      detail={`${distance} · ${formatLastWalked(favourite.lastWalkedAtMs, todayMs)}`}
      tags={[
        ...categoryTags,
        ...(isOffline ? [offlineTag] : []),
        ...(isReadOnly ? [readOnlyTag] : []),
      ]}
      backupStatus={favourite.backupStatus}
      actions={isReadOnly ? [deleteAction] : [renameAction, deleteAction]}
      {...cardProps}
    />
  );
}
