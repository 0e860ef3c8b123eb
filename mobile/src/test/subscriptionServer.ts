import type { TestServices } from './createTestServices';
import { buildSubscriber } from './factories';
import { PURCHASE } from './fakeBilling';

export const RECEIPT_ENDPOINT = 'POST /me/subscription';
export const PREPARE_ENDPOINT = 'POST /me/subscription/prepare';

/** Accepts every receipt; from then on the account is `user`. */
export function acceptReceipts(
  { server }: TestServices,
  user = buildSubscriber(),
) {
  server.setHandler(RECEIPT_ENDPOINT, () => {
    server.setHandler('GET /me', () => ({ data: user }));
    return { data: user };
  });
}

/** Gives the store account an ended purchase, whose transaction id the next payment reuses. */
export function serveEndedPurchase({ billing, server }: TestServices) {
  billing.restore.mockResolvedValue({ ...PURCHASE, receipt: 'ended' });
  server.setHandler(PREPARE_ENDPOINT, () => ({
    data: { isPaymentRequired: true },
  }));
}

export function listSubmittedReceipts({ server }: TestServices): string[] {
  return server.getRequests(RECEIPT_ENDPOINT).map(({ body }) => body.receipt);
}
