import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from 'hooks/common/useFormat';
import type { OpenRowProps } from 'hooks/library/useOpenRow';
import type { RecordingListItem } from 'types/library';
import { formatDurationText, joinQuantity } from 'utils/format';
import { formatWalkTitle } from 'utils/walk/recordingText';
import { LibraryCard, type CardTag } from './LibraryCard';
import { OutlineThumbnail } from './OutlineThumbnail';

interface Props extends OpenRowProps {
  recording: RecordingListItem;
  onPress(): void;
  onDelete(): void;
}

export function RecordingCard({
  recording,
  onDelete,
  ...cardProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const { timeMs, distanceKm, movingSeconds, noteCount } = recording;
  const noteTag: CardTag = {
    label: t('recordings.noteCount', { count: noteCount }),
    icon: 'chatbubble',
    colour: 'trace',
  };

  return (
    <LibraryCard
      thumbnail={
        <OutlineThumbnail outline={recording.outline} colour='trace' />
      }
      title={formatWalkTitle(timeMs)}
      detail={[
        dayjs(timeMs).format('D MMM'),
        joinQuantity(formatDistance(distanceKm)),
        formatDurationText(movingSeconds / 60),
      ].join(' · ')}
      tags={noteCount > 0 ? [noteTag] : []}
      backupStatus={recording.backupStatus}
      actions={[
        {
          label: t('common.delete'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: onDelete,
        },
      ]}
      {...cardProps}
    />
  );
}
