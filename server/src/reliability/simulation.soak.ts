import { afterAll, test } from 'vitest';
import { simulate, type Tally } from '../testing/simulation/simulate';

// Checking a step reads all of its world, so many short worlds cost far less than one long one.
const STEPS_A_WORLD = 500;
const steps = Number(process.env.SOAK_STEPS ?? 100_000);
const firstSeed = Number(process.env.SOAK_SEED ?? 1);
const seeds = Array.from({ length: Math.ceil(steps / STEPS_A_WORLD) }, (_, index) => firstSeed + index);

const tally: Tally = {};
afterAll(() => console.table(Object.fromEntries(Object.entries(tally).sort())));

test.each(seeds)(`world %i keeps every rule for ${STEPS_A_WORLD} steps`, async (seed) => {
  await simulate(seed, STEPS_A_WORLD, tally);
});
