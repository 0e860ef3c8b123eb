import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from 'components/ui/ConfirmDialog';
import { useExclusiveAction } from 'hooks/common/useExclusiveAction';
import { useAppDispatch, useAppSelector } from 'hooks/common/useStore';
import { useStartNavigation } from 'hooks/walk/useStartNavigation';
import { finishAndSaveWalk } from 'store/walk/walkCommands';
import {
  conflictingRouteChanged,
  selectConflictingRoute,
} from 'store/walk/walkSlice';
import type { Route } from 'types/domain';
import { showToast } from 'utils/toast';

/** Asks before a route replaces the walk in progress. */
export function ReplaceWalkDialog(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const startNavigation = useStartNavigation();
  const conflictingRoute = useAppSelector(selectConflictingRoute);
  const { isRunning, runExclusive } = useExclusiveAction();

  function closeDialog(): void {
    dispatch(conflictingRouteChanged(null));
  }

  async function replaceWalk(route: Route): Promise<void> {
    // A walk that cannot be saved stays among the unsaved walks.
    await dispatch(finishAndSaveWalk()).catch(() =>
      showToast('error', t('errors.saveFailed')),
    );
    closeDialog();
    startNavigation(route);
  }

  return (
    conflictingRoute && (
      <ConfirmDialog
        title={t('walk.replace.title')}
        message={t('walk.replace.message')}
        confirmLabel={t('walk.replace.confirm')}
        cancelLabel={t('walk.replace.cancel')}
        isBusy={isRunning}
        onConfirm={() => runExclusive(() => replaceWalk(conflictingRoute))}
        onCancel={closeDialog}
      />
    )
  );
}
