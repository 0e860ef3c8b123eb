import type { LocationPermission } from 'types/location';

export type PermissionIssue =
  'undetermined' | 'denied' | 'approximate' | 'whileUsing';

export function getPermissionIssue({
  access,
  isPrecise,
}: LocationPermission): PermissionIssue | null {
  if (access === 'undetermined' || access === 'denied') return access;
  if (!isPrecise) return 'approximate';
  return access === 'whileUsing' ? access : null;
}

/** Approximate location is no use: the accuracy filter drops all of its fixes. */
export function isTrackingAllowed(
  permission: LocationPermission | null,
): boolean {
  if (!permission) return false;
  const issue = getPermissionIssue(permission);
  return issue === null || issue === 'whileUsing';
}
