import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from 'components/ui/Notice';
import { useAppDispatch, useAppSelector } from 'hooks/common/useStore';
import { useTrackingPermission } from 'hooks/walk/useTrackingPermission';
import { useServices } from 'services/servicesContext';
import {
  backgroundNoticeDismissed,
  selectActiveWalk,
  selectHasUpdatesFailed,
  selectIsBackgroundNoticeDismissed,
  selectWriteFailure,
} from 'store/walk/walkSlice';
import { BackgroundLocationDialog } from './BackgroundLocationDialog';

/** The most serious condition that keeps a walk from being recorded in full. */
export function TrackingNotice(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { locationProvider } = useServices();
  const { canTrack, issue, resolveIssue, disclosure } = useTrackingPermission();
  const signal = useAppSelector(
    (state) => selectActiveWalk(state)?.status.signal,
  );
  const writeFailure = useAppSelector(selectWriteFailure);
  const hasUpdatesFailed = useAppSelector(selectHasUpdatesFailed);
  const isDismissed = useAppSelector(selectIsBackgroundNoticeDismissed);

  const permissionNotice =
    !issue || (canTrack && isDismissed) ? null : (
      <>
        <Notice
          tone={issue === 'denied' ? 'error' : 'caution'}
          icon={canTrack ? 'lock-closed' : 'location'}
          title={t(`walkNotices.${issue}.title`)}
          detail={t(`walkNotices.${issue}.detail`)}
          action={{
            label: t(`walkNotices.${issue}.action`),
            onPress: resolveIssue,
          }}
          onDismiss={
            canTrack ? () => dispatch(backgroundNoticeDismissed()) : undefined
          }
        />
        <BackgroundLocationDialog disclosure={disclosure} />
      </>
    );

  if (!canTrack || !signal) return permissionNotice;
  if (hasUpdatesFailed) {
    return (
      <Notice
        tone='error'
        title={t('walkNotices.updatesFailed.title')}
        detail={t('walkNotices.updatesFailed.detail')}
        action={{
          label: t('walkNotices.openSettings'),
          onPress: () => locationProvider.openSystemSettings(),
        }}
      />
    );
  }
  if (writeFailure) {
    return (
      <Notice
        tone='error'
        title={t('walkNotices.writeFailed.title')}
        detail={t(`walkNotices.writeFailed.${writeFailure}`)}
      />
    );
  }
  if (signal === 'weak') {
    return (
      <Notice
        tone='caution'
        icon='cellular'
        title={t('walkNotices.weakSignal.title')}
        detail={t('walkNotices.weakSignal.detail')}
      />
    );
  }
  return permissionNotice;
}
