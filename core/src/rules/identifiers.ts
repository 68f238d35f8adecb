import { latinDigits } from './decimal';
import { codeRule, type FieldRule, filled } from './fields';
import { isStateCode } from './places';

const PAN = '[A-Z]{3}[ABCFGHJLPT][A-Z](?!0000)\\d{4}[A-Z]';

export const panRule = codeRule(new RegExp(`^${PAN}$`), 'bad_pan');
export const ifscRule = codeRule(/^[A-Z]{4}0[A-Z0-9]{6}$/, 'bad_ifsc');
export const accountNumberRule = codeRule(/^\d{9,18}$/, 'bad_account');
export const signInCodeRule = codeRule(/^\d{6}$/, 'bad_code');

/** The bank's reference for a transfer: 12 digits for IMPS and UPI, 16 characters for NEFT, 22 for RTGS. */
export const utrRule = codeRule(/^[A-Z0-9]{12,22}$/, 'bad_utr');

/** The fifteenth character of a GSTIN: Luhn's check in base 36 over the first fourteen. */
export function gstinCheckCharacter(body: string): string {
  let total = 0;
  for (let place = 0; place < 14; place++) {
    const weighted = parseInt(body.charAt(place), 36) * (place % 2 ? 2 : 1);
    total += Math.floor(weighted / 36) + (weighted % 36);
  }
  return ((36 - (total % 36)) % 36).toString(36).toUpperCase();
}

export const gstinShapeRule = codeRule(new RegExp(`^\\d{2}${PAN}[1-9A-Z]Z[0-9A-Z]$`), 'bad_gstin');

export const gstinRule: FieldRule<string> = (typed) => {
  const read = gstinShapeRule(typed);
  if ('problem' in read) return read;
  if (!isStateCode(read.value.slice(0, 2))) return { problem: 'bad_gstin' };
  return read.value.endsWith(gstinCheckCharacter(read.value)) ? read : { problem: 'gstin_mistyped' };
};

export function panInGstin(gstin: string): string {
  return gstin.slice(2, 12);
}

/** An Indian mobile number however it is written, or another country's with its `+` code. */
export const phoneRule = filled<string>((typed) => {
  const digits = latinDigits(typed).replace(/[\s().-]/g, '');
  const indian = /^(?:\+91|0091|91|0)?([6-9]\d{9})$/.exec(digits);
  if (indian) return { value: `+91${indian[1]}` };
  return /^\+(?!91)[1-9]\d{6,14}$/.test(digits) ? { value: digits } : { problem: 'bad_phone' };
});

// State series, the older three-letter series, temporary marks and the Bharat series.
const plateRule = codeRule(
  /^([A-Z]{2}\d{2}[A-Z0-9]?[A-Z]{0,2}\d{4}|[A-Z]{3}\d{4}|T[MR][A-Z0-9]{6,13}|\d{2}BH\d{4}[A-Z]{1,2})$/,
  'bad_vehicle',
);

/** A registration mark as the e-way bill portal takes it, with short numbers padded: DL1AB123 is DL01AB0123. */
export const vehicleRule: FieldRule<string> = (typed) => {
  const plate = latinDigits(typed).replace(/[\s-]/g, '').toUpperCase();
  return plateRule(
    plate.replace(
      /^([A-Z]{2})(\d{1,2})([A-Z]{1,3})(\d{1,4})$/,
      (_, state: string, office: string, series: string, serial: string) =>
        state + office.padStart(2, '0') + series + serial.padStart(4, '0'),
    ),
  );
};
