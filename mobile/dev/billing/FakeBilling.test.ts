import type { Purchase } from 'services/billing/billing';
import { createTestServices } from 'test/createTestServices';
import { FakeBilling } from './FakeBilling';

function parseReceipt(purchase: Purchase | null) {
  return JSON.parse(purchase!.receipt.replace(/^fake:/, ''));
}

it('issues a receipt for one period of the plan', async () => {
  const billing = new FakeBilling(createTestServices());

  await billing.purchase('plus.annual');

  expect(parseReceipt(await billing.restore())).toMatchObject({
    period: 'annual',
    status: 'active',
    currentPeriodEnd: '2027-06-01T09:00:00.000Z',
  });
});

it('reports its purchase to the first listener after a relaunch', async () => {
  const services = createTestServices();
  const result = await new FakeBilling(services).purchase('plus.monthly');

  const purchase = await new Promise((resolve) =>
    new FakeBilling(services).onStatusChange(resolve),
  );

  expect(result).toEqual({ status: 'purchased', purchase });
});

it('holds no purchase after a cancelled one', async () => {
  const billing = new FakeBilling(createTestServices());
  billing.setBehaviours({ purchase: 'cancel' });

  await billing.purchase('plus.monthly');

  expect(await billing.restore()).toBeNull();
});

it('keeps the transaction id across a lapse and a new purchase', async () => {
  const billing = new FakeBilling(createTestServices());
  await billing.purchase('plus.monthly');
  const firstPurchase = await billing.restore();

  await billing.lapseSubscription();
  await billing.purchase('plus.annual');

  expect((await billing.restore())?.transactionId).toBe(
    firstPurchase!.transactionId,
  );
});
