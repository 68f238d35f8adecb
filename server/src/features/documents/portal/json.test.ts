import { expect, test } from 'vitest';
import { expectedIrn } from './json';

test.each([
  ['INV/26-27/000001', '2027-01-06', '0c556a6d2b1fe80fbd93baaa9f5d369c160e5dd88750a1355ad7cfec88bde418'],
  ['inv/26-27/000001', '2027-03-31', '0c556a6d2b1fe80fbd93baaa9f5d369c160e5dd88750a1355ad7cfec88bde418'],
  ['CN/26-27/000001', '2027-01-08', '850eabd3a126e81925b3b48798463776d5af3d1ab8a1f79b4de012f2a20508d2'],
  ['INV/27-28/000001', '2027-04-01', '3edfa53e7000503567e91f6b13b46ec38bb2b49374491f3a3625daef8a316002'],
])('the IRN of %s dated %s', (number, issued_on, irn) => {
  expect(expectedIrn('27ZZZCK0001A1ZU', { number, issued_on })).toBe(irn);
});
