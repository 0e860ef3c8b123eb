import type { User } from 'types/domain';

/** The tier and the store's status, combined. `suspended` is past due after the period's end. */
export type SubscriptionPhase =
  'free' | 'active' | 'canceled' | 'pastDue' | 'suspended' | 'ended';

export function getSubscriptionPhase({
  tier,
  subscriptionStatus,
}: User): SubscriptionPhase {
  if (subscriptionStatus === 'none') return 'free';
  if (subscriptionStatus === 'past_due') {
    return tier === 'subscriber' ? 'pastDue' : 'suspended';
  }
  return tier === 'subscriber' ? subscriptionStatus : 'ended';
}
