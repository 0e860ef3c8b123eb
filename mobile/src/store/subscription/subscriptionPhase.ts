import type { User } from 'types/domain';

/**
 * The tier and the store's status, combined. `suspended` is past due after the period's end.
 * `unverified` is a subscriber whose period has ended since the server last answered.
 */
export type SubscriptionPhase =
  | 'free'
  | 'active'
  | 'canceled'
  | 'pastDue'
  | 'suspended'
  | 'unverified'
  | 'ended';

export function getSubscriptionPhase(
  { tier, subscriptionStatus }: User,
  hasPeriodEnded: boolean,
): SubscriptionPhase {
  if (subscriptionStatus === 'none') return 'free';
  if (tier === 'subscriber' && hasPeriodEnded) return 'unverified';
  if (subscriptionStatus === 'past_due') {
    return tier === 'subscriber' ? 'pastDue' : 'suspended';
  }
  return tier === 'subscriber' ? subscriptionStatus : 'ended';
}
