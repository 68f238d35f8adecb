import { addDays, type Day } from './dates';
import type { Credit } from './delivery/credits';
import { codeRule, textRule, type FieldRule, wholeNumberRule } from './fields';
import { type BasisPoints, type Paise, RUPEE } from './money';
import type { StateCode } from './places';
import type { Gst } from './tax';
import type { Kilograms } from './weight';

export const INVOICE_KINDS = ['tax_invoice', 'bill_of_supply', 'export_invoice'] as const;
export const PURCHASE_KINDS = ['purchase_statement', 'self_invoice'] as const;
/** These restate another paper for the government's portal, and carry that paper's number. */
export const PORTAL_KINDS = ['e_invoice', 'e_waybill'] as const;
export const DOCUMENT_KINDS = [
  ...INVOICE_KINDS,
  ...PURCHASE_KINDS,
  ...PORTAL_KINDS,
  'credit_note',
  'delivery_challan',
] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

export const DOCUMENT_STATUSES = ['issued', 'unregistered', 'registered', 'cancelled'] as const;

export const SERIES = {
  tax_invoice: 'INV',
  bill_of_supply: 'BS',
  export_invoice: 'EXP',
  purchase_statement: 'PS',
  self_invoice: 'SI',
  credit_note: 'CN',
  delivery_challan: 'DC',
};

export const WAYBILL_THRESHOLD: Paise = 50_000 * RUPEE;
const KM_A_DAY = 200;

export interface Party {
  name: string;
  gstin: string | null;
  /** A PAN, or an overseas buyer's tax number, where there is no GSTIN. */
  tax_id: string | null;
  country: string;
  line: string;
  district: string;
  state: StateCode | null;
  pin: string | null;
}

/** All that a paper says, frozen when it is issued. */
export interface DocumentContent {
  order_number: number;
  seller: Party;
  buyer: Party;
  dispatch_from: Party | null;
  /** Null when the goods go to the buyer's own address. */
  ship_to: Party | null;
  /** Null on an export. */
  place_of_supply: StateCode | null;
  goods: { commodity_id: string; name: string; grade: string; hsn_code: string; exempt: boolean };
  lines: {
    what: 'goods' | 'freight' | 'deduction' | Credit['cause'];
    qty: Kilograms | null;
    rate: Paise | null;
    amount: Paise;
  }[];
  qty: Kilograms;
  taxable: Paise;
  gst_pct: BasisPoints;
  within_state: boolean;
  gst: Gst;
  /** Under reverse charge this leaves out the GST, which the platform pays to the government itself. */
  total: Paise;
  /** The invoice that a credit note or challan belongs to. */
  against?: { number: string; issued_on: Day };
  lorry?: { vehicle_no: string; transporter: string; distance_km?: number };
}

/** `INV/26-27/000001`, from the financial year `2026-27`. */
export function documentNumber(series: string, financialYear: string, serial: number): string {
  return `${series}/${financialYear.slice(2)}/${String(serial).padStart(6, '0')}`;
}

/** An e-way bill lasts a day for each 200 km or part, counted from the next midnight. */
export function lastDayOfWaybill(generated: Day, km: number): Day {
  return addDays(generated, Math.ceil(km / KM_A_DAY));
}

/** Text as the portal takes it, or null if it is not in Latin script. Accents, quotes and controls are dropped. */
export function portalText(text: string): string | null {
  const plain = text
    .normalize('NFKD')
    .replace(/\p{Pd}/gu, '-')
    .replace(/[\u0300-\u036f"'\\\p{Pi}\p{Pf}\p{Cf}]/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  return /^[ -~]+$/.test(plain) ? plain : null;
}

export const MIN_PORTAL_NAME = 3;

export const spellingRule: FieldRule<string> = (typed) => {
  const latin = typed.trim() && portalText(typed);
  return latin === null ? { problem: 'not_latin' } : textRule(100, MIN_PORTAL_NAME)(latin);
};
export const distanceRule = wholeNumberRule(1, 4000);
export const irnRule = codeRule(/^[0-9A-F]{64}$/, 'bad_irn');
export const acknowledgementRule = codeRule(/^\d{15}$/, 'bad_acknowledgement');
export const waybillNumberRule = codeRule(/^\d{12}$/, 'bad_waybill_number');
/** The portal's signed token, no longer than one QR code holds. */
export const signedQrRule: FieldRule<string> = (typed) =>
  /^[\w-]+\.[\w-]+\.[\w-]+$/.test(typed.trim()) ? textRule(2000)(typed) : { problem: 'bad_signed_qr' };

export const REPORTS = ['sales', 'purchases', 'trial_balance'] as const;
export const MAX_REPORT_DAYS = 366;
