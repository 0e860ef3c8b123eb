import type { TestServices } from './createTestServices';
import { buildSubscriber } from './factories';

export const RECEIPT_ENDPOINT = 'POST /me/subscription';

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

export function listSubmittedReceipts({ server }: TestServices): string[] {
  return server.getRequests(RECEIPT_ENDPOINT).map(({ body }) => body.receipt);
}
