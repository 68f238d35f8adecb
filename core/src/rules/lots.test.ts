import { expect, test } from 'vitest';
import { priceFarOff, weightOfBags } from './lots';

test('bags come to whole kilograms, rounded half up', () => {
  expect([weightOfBags(400, 50_00), weightOfBags(21, 50_50), weightOfBags(3, 49_10)]).toEqual([
    20_000, 1061, 147,
  ]);
});

test('a price is far off from a quarter outside the usual band', () => {
  const usual = { price_low: 4000_00, price_high: 6000_00 };
  const verdicts = [2999_99, 3000_00, 7500_00, 7500_01].map((price) => priceFarOff(price, usual));
  expect(verdicts).toEqual(['low', null, null, 'high']);
});
