import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from 'hooks/common/useFormat';
import type { OpenRowProps } from 'hooks/library/useOpenRow';
import type { RecordingListItem } from 'types/library';
import { formatWalkDay } from 'utils/calendar';
import { formatDurationText, joinQuantity } from 'utils/format';
import { getWalkTitle } from 'utils/walk/recordingText';
import { LibraryCard, type CardTag } from './LibraryCard';
import { ItemThumbnail } from './ItemThumbnail';
import type { RowAction } from './SwipeRow';

interface Props extends OpenRowProps {
  recording: RecordingListItem;
  todayMs: number;
  onPress(): void;
  onRename(title: string): void;
  onDelete(): void;
}

export function RecordingCard({
  recording,
  todayMs,
  onRename,
  onDelete,
  ...cardProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const { name, timeMs, distanceKm, movingSeconds, noteCount } = recording;
  const title = getWalkTitle({ name, startedAt: timeMs });
  const noteTag: CardTag = {
    label:
      recording.matchingNote ?? t('recordings.noteCount', { count: noteCount }),
    icon: 'chatbubble',
    colour: 'trace',
  };
  const renameAction: RowAction = {
    label: t('favourites.rename'),
    icon: 'create-outline',
    onPress: () => onRename(title),
  };
  const deleteAction: RowAction = {
    label: t('common.delete'),
    icon: 'trash-outline',
    isDestructive: true,
    onPress: onDelete,
  };

  return (
    <LibraryCard
      thumbnail={<ItemThumbnail type='recording' item={recording} />}
      title={title}
      detail={[
        formatWalkDay(timeMs, todayMs),
        joinQuantity(formatDistance(distanceKm)),
        formatDurationText(movingSeconds / 60),
      ].join(' · ')}
      tags={noteCount > 0 ? [noteTag] : []}
      backupStatus={recording.backupStatus}
      // An edit needs the trace.
      actions={
        recording.outline ? [renameAction, deleteAction] : [deleteAction]
      }
      {...cardProps}
    />
  );
}
