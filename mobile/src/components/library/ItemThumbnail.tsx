import type { ReactElement } from 'react';

import { useBackdrop } from 'hooks/history/useBackdrop';
import { loadThumbnailBackdrop } from 'store/history/backdropThunks';
import type { RecordingListItem } from 'types/library';
import { OutlineThumbnail } from './OutlineThumbnail';

interface Props {
  type: 'recording' | 'favourite';
  item: Pick<RecordingListItem, 'id' | 'outline' | 'backdrop'>;
}

/** The thumbnail of a list item. Fetches its backdrop if none is stored. */
export function ItemThumbnail({
  type,
  item: { id, outline, backdrop },
}: Props): ReactElement {
  const fetchedBackdrop = useBackdrop(
    outline && !backdrop ? JSON.stringify(outline) : null,
    () => loadThumbnailBackdrop({ type, id }),
  );
  return (
    <OutlineThumbnail
      outline={outline}
      colour={type === 'recording' ? 'trace' : 'plannedLine'}
      backdrop={backdrop ?? fetchedBackdrop ?? undefined}
    />
  );
}
