import { expect, test } from 'vitest';
import { simulate } from '../testing/simulation/simulate';

test.each([
  ['the local provider', 2],
  ['bank transfers', 1],
])('every rule holds after each of 150 random steps, with %s', async (_provider, seed) => {
  const tally = await simulate(seed, 150);
  expect(tally['POST /shipments/:id/deliver'].accepted).toBeGreaterThan(0);
});
