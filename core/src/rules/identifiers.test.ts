import { describe, expect, test } from 'vitest';
import { detailRules, rolesProblem } from './business-details';
import {
  accountNumberRule,
  gstinRule,
  ifscRule,
  panInGstin,
  panRule,
  phoneRule,
  vehicleRule,
} from './identifiers';

// Every identity here is invented.

describe('GSTIN', () => {
  test.each([
    ['27ZZZCK0001A1ZU', 'ZZZCK0001A', 'platform company, Maharashtra'],
    ['23ZZZCN0002B1ZW', 'ZZZCN0002B', 'producer company, Madhya Pradesh'],
    ['24ZZZFS0003C1ZG', 'ZZZFS0003C', 'firm, Gujarat'],
    ['09ZZZPR0004D1ZL', 'ZZZPR0004D', 'individual, Uttar Pradesh'],
    ['08ZZZHM0005E1Z6', 'ZZZHM0005E', 'HUF, Rajasthan'],
    ['36ZZZAT0006F1ZB', 'ZZZAT0006F', 'association, Telangana'],
    ['27ZZZCP0007G2Z6', 'ZZZCP0007G', 'second registration in the state'],
    ['29ZZZCB0008HAZ5', 'ZZZCB0008H', 'entity code is a letter'],
    ['37ZZZCG0009J1Z6', 'ZZZCG0009J', 'Andhra Pradesh'],
    ['38ZZZPL0010K1ZD', 'ZZZPL0010K', 'Ladakh, which some validators wrongly refuse'],
  ])('%s holds %s (%s)', (gstin, pan) => {
    expect(gstinRule(gstin)).toEqual({ value: gstin });
    expect(panInGstin(gstin)).toBe(pan);
  });

  test.each([
    ['27ZZZCK0001A1ZV', 'wrong check character'],
    ['27ZZZCK0010A1ZU', 'two digits swapped'],
    ['27ZZZCK0001A1Z', '14 characters'],
    ['27ZZZCK0001A1ZU1', '16 characters'],
    ['00ZZZCK0001A1ZA', 'state 00; check character is right'],
    ['45ZZZCK0001A1ZW', 'state 45; check character is right'],
    ['27ZZZCK0001A0ZV', 'entity code 0; check character is right'],
    ['27ZZZCK0001A1XY', '14th character is not Z; check character is right'],
    ['27ZZZXK0001A1ZN', 'PAN holder type X; check character is right'],
    ['27ZZZCK0000A1ZV', 'PAN serial 0000; check character is right'],
    ['27ZZZCKO001A1ZU', 'letter O typed for zero'],
  ])('%s is refused: %s', (gstin) => {
    expect(gstinRule(gstin)).toHaveProperty('problem');
  });

  test('case and spaces do not matter', () => {
    expect(gstinRule(' 27 zzzck0001a 1zu')).toEqual({ value: '27ZZZCK0001A1ZU' });
  });

  test('it must contain the PAN, which is said before a wrong check character', () => {
    const rule = (pan) => detailRules({ country: 'IN', roles: ['buyer'], no_gstin: false, pan }).gstin;
    expect(rule('ZZZCN0002B')('27ZZZCK0001A1ZU')).toEqual({ problem: 'gstin_pan_mismatch' });
    expect(rule('ZZZCN0002B')('27ZZZCK0001A1ZV')).toEqual({ problem: 'gstin_pan_mismatch' });
    expect(rule('ZZZCK0001A')('27ZZZCK0001A1ZV')).toEqual({ problem: 'gstin_mistyped' });
    expect(rule('zzzck0001a')('27 zzzck०००१a 1zu')).toEqual({ value: '27ZZZCK0001A1ZU' });
  });

  test('only a supplier-only business and an overseas buyer do without one', () => {
    expect(rolesProblem({ country: 'IN', roles: ['supplier'], no_gstin: true })).toBeUndefined();
    expect(rolesProblem({ country: 'AE', roles: ['buyer'], no_gstin: true })).toBeUndefined();
    expect(rolesProblem({ country: 'IN', roles: ['buyer', 'supplier'], no_gstin: true })).toEqual({
      problem: 'buyer_needs_gstin',
    });
    expect(rolesProblem({ country: 'AE', roles: ['supplier'], no_gstin: false })).toEqual({
      problem: 'overseas_buys_only',
    });
  });
});

describe.each([
  {
    name: 'PAN',
    rule: panRule,
    valid: ['ZZZCK0001A', 'ZZZPR0004D', 'ZZZHM0005E'],
    invalid: ['ZZZXK0001A', 'ZZZCK0000A', 'ZZZCK00011', 'ZZZCK0001', 'ZZ1CK0001A'],
  },
  {
    name: 'IFSC',
    rule: ifscRule,
    valid: ['ZZZZ0001234', 'ZZZZ0ABCDEF'],
    invalid: ['ZZZZ1001234', 'ZZZZO001234', 'ZZZ00001234', 'ZZZZ000123'],
  },
  {
    name: 'account number',
    rule: accountNumberRule,
    valid: ['000123456', '000000123456789012'],
    invalid: ['12345678', '1234567890123456789'],
  },
  {
    name: 'mobile number',
    rule: phoneRule,
    valid: [
      ['9876543210', '+919876543210'],
      ['+91 98765 43210', '+919876543210'],
      ['09876543210', '+919876543210'],
      ['919876543210', '+919876543210'],
      ['9198765432', '+919198765432'],
      ['९८७६५४३२१०', '+919876543210'],
    ],
    invalid: ['5876543210', '987654321', '98765432101'],
  },
  {
    name: 'vehicle number',
    rule: vehicleRule,
    valid: [
      ['mh 12 ab 1234', 'MH12AB1234'],
      ['MH-12-A-1234', 'MH12A1234'],
      ['MH121234', 'MH121234'],
      ['MH12ABC1234', 'MH12ABC1234'],
      ['MH123A1234', 'MH123A1234'],
      ['ABC1234', 'ABC1234'],
      ['DL1AB123', 'DL01AB0123'],
      ['TMMH1234', 'TMMH1234'],
      ['TR01A1234', 'TR01A1234'],
      ['22 BH 1234 AB', '22BH1234AB'],
    ],
    invalid: ['1234', 'MH12AB', 'MH12AB12345', 'MH12ABCD1234', 'TM12'],
  },
])('$name', ({ rule, valid, invalid }) => {
  test.each(valid.map((row) => [row].flat()))('%s is read', (typed, value = typed) => {
    expect(rule(typed)).toEqual({ value });
  });

  test.each(invalid)('%s is refused', (typed) => {
    expect(rule(typed)).toHaveProperty('problem');
  });
});
