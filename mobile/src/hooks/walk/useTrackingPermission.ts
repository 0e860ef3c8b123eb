import { useState } from 'react';
import { Platform } from 'react-native';

import { useExclusiveAction } from 'hooks/common/useExclusiveAction';
import { useAppDispatch, useAppSelector } from 'hooks/common/useStore';
import { useServices } from 'services/servicesContext';
import { selectLocationPermission } from 'store/location/locationSlice';
import {
  requestBackgroundPermission,
  requestForegroundPermission,
} from 'store/location/locationThunks';
import {
  isTrackingAllowed,
  getPermissionIssue,
  type PermissionIssue,
} from 'utils/walk/trackingPermission';

export interface BackgroundDisclosure {
  isShown: boolean;
  acceptDisclosure: () => void;
  declineDisclosure: () => void;
}

interface TrackingPermission {
  canTrack: boolean;
  issue: PermissionIssue | null;
  /** Shows the system's prompt where one is left, and opens system settings otherwise. */
  resolveIssue: () => void;
  /** Render it with `BackgroundLocationDialog` wherever `resolveIssue` is called. */
  disclosure: BackgroundDisclosure;
}

export function useTrackingPermission(): TrackingPermission {
  const dispatch = useAppDispatch();
  const { locationProvider } = useServices();
  const { runExclusive } = useExclusiveAction();
  const [isDisclosureShown, setIsDisclosureShown] = useState(false);
  const permission = useAppSelector(selectLocationPermission);
  const issue = permission && getPermissionIssue(permission);

  function requestBackgroundAccess(): void {
    setIsDisclosureShown(false);
    void runExclusive(() => dispatch(requestBackgroundPermission()));
  }

  function resolveIssue(): void {
    if (issue === 'undetermined') {
      void runExclusive(() => dispatch(requestForegroundPermission()));
    } else if (issue !== 'whileUsing') {
      void locationProvider.openSystemSettings();
    } else if (Platform.OS === 'ios') {
      // The prompt carries the explanation, and App Review rejects a dismissible one before it.
      requestBackgroundAccess();
    } else {
      setIsDisclosureShown(true);
    }
  }

  return {
    canTrack: isTrackingAllowed(permission),
    issue,
    resolveIssue,
    disclosure: {
      isShown: isDisclosureShown,
      acceptDisclosure: requestBackgroundAccess,
      declineDisclosure: () => setIsDisclosureShown(false),
    },
  };
}
