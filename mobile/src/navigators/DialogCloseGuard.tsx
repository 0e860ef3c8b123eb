import type { ReactElement } from 'react';

import { DoubleTapGuard } from 'components/ui/DoubleTapGuard';
import { useAppSelector } from 'hooks/common/useStore';
import { selectIsDialogOpen } from 'store/dialogs/dialogsSlice';

/** Keeps a double tap on a dialog's button from reaching the screen behind the dialog. */
export function DialogCloseGuard(): ReactElement | null {
  const isDialogOpen = useAppSelector(selectIsDialogOpen);
  return isDialogOpen ? null : <DoubleTapGuard />;
}
