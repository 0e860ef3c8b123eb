import { useAppDispatch, useAppSelector } from 'hooks/common/useStore';
import { useServices } from 'services/servicesContext';
import { selectLocationPermission } from 'store/location/locationSlice';
import {
  requestBackgroundPermission,
  requestForegroundPermission,
} from 'store/location/locationThunks';
import {
  checkCanTrack,
  getPermissionIssue,
  type PermissionIssue,
} from 'utils/walk/trackingPermission';

interface TrackingPermission {
  canTrack: boolean;
  issue: PermissionIssue | null;
  /** Shows the system's prompt where one is left, and opens system settings otherwise. */
  resolveIssue: () => void;
}

export function useTrackingPermission(): TrackingPermission {
  const dispatch = useAppDispatch();
  const { locationProvider } = useServices();
  const permission = useAppSelector(selectLocationPermission);
  const issue = permission && getPermissionIssue(permission);

  function resolveIssue(): void {
    if (issue === 'undetermined') {
      void dispatch(requestForegroundPermission());
    } else if (issue === 'whileUsing' && permission?.canAskAgain) {
      void dispatch(requestBackgroundPermission());
    } else {
      void locationProvider.openSystemSettings();
    }
  }

  return { canTrack: checkCanTrack(permission), issue, resolveIssue };
}
