import dayjs from 'dayjs';

import type {
  Billing,
  Plan,
  Purchase,
  PurchaseResult,
} from 'services/billing/billing';
import type { SharedServices } from 'services/services';
import type { Unsubscribe } from 'types/common';
import type { SubscriptionPeriod, SubscriptionStatus } from 'types/domain';

/** `hang` never settles, like a payment sheet that stays open. */
interface Behaviours {
  getPlans: 'succeed' | 'fail' | 'hang';
  purchase: 'succeed' | 'cancel' | 'fail' | 'defer' | 'hang';
}

/** The receipt's payload, which the dev backend's verifier accepts as it stands. */
interface StoreSubscription {
  transactionId: string;
  period: SubscriptionPeriod;
  status: SubscriptionStatus;
  currentPeriodEnd: string;
}

const PURCHASE_KEY = 'dev.fakeBilling';

const PLANS: Plan[] = [
  {
    id: 'plus.annual',
    period: 'annual',
    billedPrice: '€19.99',
    pricePerMonth: '€1.67',
  },
  {
    id: 'plus.monthly',
    period: 'monthly',
    billedPrice: '€2.99',
    pricePerMonth: '€2.99',
  },
];

function createPurchase(subscription: StoreSubscription): Purchase {
  return {
    transactionId: subscription.transactionId,
    receipt: `fake:${JSON.stringify(subscription)}`,
  };
}

/** One store account, whose subscription survives a relaunch and a sign-out. */
export class FakeBilling implements Billing {
  behaviours: Behaviours = { getPlans: 'succeed', purchase: 'succeed' };
  private deferredPlan: Plan | null = null;
  private readonly listeners = new Set<(purchase: Purchase) => void>();

  constructor(
    private readonly services: Pick<
      SharedServices,
      'clock' | 'generateId' | 'settingsStorage'
    >,
  ) {}

  async getPlans(): Promise<Plan[]> {
    if (this.behaviours.getPlans === 'hang')
      return new Promise(() => undefined);
    if (this.behaviours.getPlans === 'fail') {
      throw new Error('FakeBilling.behaviours.getPlans is "fail"');
    }
    return PLANS;
  }

  async purchase(planId: string): Promise<PurchaseResult> {
    const plan = PLANS.find(({ id }) => id === planId);
    if (!plan) throw new Error(`Unknown planId "${planId}"`);

    switch (this.behaviours.purchase) {
      case 'succeed':
        return { status: 'purchased', purchase: await this.chargePlan(plan) };
      case 'cancel':
        return { status: 'cancelled' };
      case 'defer':
        this.deferredPlan = plan;
        return { status: 'deferred' };
      case 'hang':
        return new Promise(() => undefined);
      case 'fail':
        throw new Error('FakeBilling.behaviours.purchase is "fail"');
    }
  }

  async restore(): Promise<Purchase | null> {
    const subscription = await this.readSubscription();
    return subscription && createPurchase(subscription);
  }

  onStatusChange(listener: (purchase: Purchase) => void): Unsubscribe {
    this.listeners.add(listener);
    void this.restore().then((purchase) => {
      if (purchase && this.listeners.has(listener)) listener(purchase);
    });
    return () => this.listeners.delete(listener);
  }

  setBehaviours(changes: Partial<Behaviours>): void {
    this.behaviours = { ...this.behaviours, ...changes };
  }

  async approveDeferredPurchase(): Promise<void> {
    const plan = this.deferredPlan;
    this.deferredPlan = null;
    if (plan) this.notifyListeners(await this.chargePlan(plan));
  }

  renewSubscription(): Promise<void> {
    return this.changeSubscription(({ period }) => ({
      status: 'active',
      currentPeriodEnd: this.computePeriodEnd(period),
    }));
  }

  cancelRenewal(): Promise<void> {
    return this.changeSubscription(() => ({ status: 'canceled' }));
  }

  markPastDue(): Promise<void> {
    return this.changeSubscription(() => ({ status: 'past_due' }));
  }

  /** Ends the period by the real time, which the server reads; the dev clock may run ahead. */
  lapseSubscription(): Promise<void> {
    return this.changeSubscription(() => ({
      status: 'canceled',
      currentPeriodEnd: dayjs().subtract(1, 'minute').toISOString(),
    }));
  }

  /** Switches to a store account that has bought nothing. */
  resetStoreAccount(): Promise<void> {
    return this.services.settingsStorage.removeItem(PURCHASE_KEY);
  }

  private computePeriodEnd(period: SubscriptionPeriod): string {
    return dayjs(this.services.clock.getNowMs())
      .add(1, period === 'annual' ? 'year' : 'month')
      .toISOString();
  }

  private async chargePlan({ period }: Plan): Promise<Purchase> {
    const previous = await this.readSubscription();
    return this.writeSubscription({
      transactionId: previous?.transactionId ?? this.services.generateId(),
      period,
      status: 'active',
      currentPeriodEnd: this.computePeriodEnd(period),
    });
  }

  /** Does nothing when the store account has no subscription. */
  private async changeSubscription(
    getChanges: (current: StoreSubscription) => Partial<StoreSubscription>,
  ): Promise<void> {
    const current = await this.readSubscription();
    if (!current) return;
    this.notifyListeners(
      await this.writeSubscription({ ...current, ...getChanges(current) }),
    );
  }

  private notifyListeners(purchase: Purchase): void {
    this.listeners.forEach((listener) => listener(purchase));
  }

  private async readSubscription(): Promise<StoreSubscription | null> {
    const json = await this.services.settingsStorage.getItem(PURCHASE_KEY);
    return json === null ? null : JSON.parse(json);
  }

  private async writeSubscription(
    subscription: StoreSubscription,
  ): Promise<Purchase> {
    const json = JSON.stringify(subscription);
    await this.services.settingsStorage.setItem(PURCHASE_KEY, json);
    return createPurchase(subscription);
  }
}
