import { expectWithin } from 'test/trackerDriver';
import { openTestSession } from 'test/walkSessionDriver';

const HOUR_MS = 3_600_000;

it.each([
  ['leaves out an hour by which the clock is set forward', HOUR_MS, 144_000],
  ['counts an hour without a signal', 0, 144_000 + HOUR_MS],
])('%s', async (_, jumpMs, expectedElapsedMs) => {
  const session = await openTestSession();
  const { clock } = session.services;
  await session.startWalk(null);
  await session.walk('0,0 100,0');

  clock.nowMs += HOUR_MS;
  clock.jumpMs = jumpMs;
  await session.receiveFixes([]);
  await session.walk('100,0 200,0');

  expectWithin(session.getWalk()!.status.elapsedMs, expectedElapsedMs, 3000);
});
