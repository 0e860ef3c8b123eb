import { createHash } from 'node:crypto';

import { vectors } from '../../../test-vectors/route-signatures.json';
import { computeSignature } from './routeSignature';

async function computeSha256(text: string) {
  return createHash('sha256').update(text).digest('hex');
}

it.each(vectors)(
  'agrees with the server on $name',
  async ({ waypoints, signature }) => {
    expect(await computeSignature(waypoints, computeSha256)).toBe(signature);
  },
);
