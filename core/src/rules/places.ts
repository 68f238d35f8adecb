import { codeRule, textRule } from './fields';

/** States and union territories, by their two-digit GST code. */
export const STATE_CODES = [
  '01',
  '02',
  '03',
  '04',
  '05',
  '06',
  '07',
  '08',
  '09',
  '10',
  '11',
  '12',
  '13',
  '14',
  '15',
  '16',
  '17',
  '18',
  '19',
  '20',
  '21',
  '22',
  '23',
  '24',
  '26',
  '27',
  '29',
  '30',
  '31',
  '32',
  '33',
  '34',
  '35',
  '36',
  '37',
  '38',
] as const;
export type StateCode = (typeof STATE_CODES)[number];

export function isStateCode(code: string): code is StateCode {
  return STATE_CODES.some((known) => known === code);
}

export interface Place {
  line: string;
  district: string;
  state: StateCode;
  pin: string;
}

// The lengths are those that the GST portals take.
export const addressLineRule = textRule(100);
export const districtRule = textRule(50, 3);
export const pinRule = codeRule(/^[1-9]\d{5}$/, 'bad_pin');
