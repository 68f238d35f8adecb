import { expect, test } from 'vitest';
import { lastDayOfWaybill, portalText } from './documents';

test.each([
  ['2027-01-06', 200, '2027-01-07'],
  ['2027-01-06', 201, '2027-01-08'],
  ['2027-01-06', 450, '2027-01-09'],
  // From the india-compliance project's fixtures.
  ['2022-09-16', 2467, '2022-09-29'],
  ['2024-02-25', 10, '2024-02-26'],
  ['2023-08-07', 100, '2023-08-08'],
])('an e-way bill of %s for %i km lasts through %s', (generated, km, lastDay) => {
  expect(lastDayOfWaybill(generated, km)).toBe(lastDay);
});

test.each([
  ['\t"Sample" \\ Mills\n', 'Sample Mills'],
  ['Café “Épices” – Lyon', 'Cafe Epices - Lyon'],
  ['Plot 3, राजकोट', null],
  ['""', null],
])('the portal is sent %j as %j', (text, sent) => {
  expect(portalText(text)).toBe(sent);
});
