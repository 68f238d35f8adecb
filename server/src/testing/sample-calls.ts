import type { Endpoint } from '@agri/core/contract/endpoint';
import { type Call, contract } from '@agri/core/contract/index';
import { addDays, after, DAY } from '@agri/core/rules/dates';
import { z } from 'zod';
import { sampleSubmission } from '../demo/steps/accounts';
import type { Marketplace } from './marketplace';

type Owner = 'buyer' | 'supplier' | 'staff';

/** The record that a call is tried on, and who may do it. The first pattern that matches counts. */
const TARGETS: [RegExp, keyof Marketplace['records'], Owner][] = [
  [/ \/ops\/(businesses|history)\//, 'applicant', 'staff'],
  [/ \/ops\/bank-changes\//, 'bankChange', 'staff'],
  [/ \/ops\/staff\//, 'colleague', 'staff'],
  [/ \/ops\/proofs\//, 'proof', 'staff'],
  [/ \/ops\/quotes\//, 'quote', 'staff'],
  [/ \/ops\/transfers\//, 'transfer', 'staff'],
  [/ \/ops\/bank-files\//, 'bankFile', 'staff'],
  [/ \/ops\/orders\/:id\/resolution/, 'disputed', 'staff'],
  [/ \/ops\/orders\//, 'onCredit', 'staff'],
  [/ \/ops\/loans\//, 'draw', 'staff'],
  [/ \/ops\/credit-lines\//, 'line', 'staff'],
  [/ \/ops\/credit-applications\//, 'application', 'staff'],
  [/ \/ops\/loan-reviews\//, 'review', 'staff'],
  [/ \/ops\/tickets\//, 'ticket', 'staff'],
  [/ \/ops\/insurance\//, 'cover', 'staff'],
  [/ \/ops\/shipments\//, 'lorryOnRoad', 'staff'],
  [/\/waybill-number/, 'waybill', 'staff'],
  [/ \/ops\/documents\//, 'eInvoice', 'staff'],
  [/ \/documents\//, 'eInvoice', 'buyer'],
  [/ \/shipments\/:id\/challan/, 'lorry', 'buyer'],
  [/ \/ops\/archive\//, 'archived', 'staff'],
  [/^(GET|DELETE) \/lots\/:id$/, 'draft', 'supplier'],
  [/ \/lots\/(:id|withdraw|reprice|confirm-stock)/, 'lot', 'supplier'],
  [/ \/proofs\//, 'proof', 'supplier'],
  [/ \/orders\/:id\/offer\//, 'offered', 'supplier'],
  [/ \/orders\/:id\/(offer|confirm)$/, 'quoted', 'buyer'],
  [/ \/orders\/:id\/(cancel|payments|working-capital)/, 'confirmed', 'buyer'],
  [/ \/orders\/:id\/shipments/, 'paid', 'staff'],
  [/ \/orders\/:id\/dispute\/reply/, 'disputed', 'supplier'],
  [/ \/orders\/:id\/(accept-quality|dispute)/, 'delivered', 'buyer'],
  [/ \/orders\/|POST \/tickets/, 'onCredit', 'buyer'],
  [/ \/requirements\//, 'requirement', 'buyer'],
  [/ \/quotes\/:id\//, 'quote', 'buyer'],
  [/ \/quotes\//, 'quote', 'supplier'],
  [/ \/transfers\//, 'transfer', 'buyer'],
  [/ \/shipments\/:id\/dispatch/, 'lorry', 'supplier'],
  [/ \/shipments\/:id\/deliver/, 'lorryOnRoad', 'buyer'],
  [/ \/shipments\//, 'lorry', 'staff'],
  [/ \/receivables\/|early-payment-requests/, 'receivable', 'supplier'],
  [/ \/loans\/:id/, 'draw', 'buyer'],
  [/ \/bank-statements\/|POST \/credit-applications/, 'statement', 'buyer'],
];

const BY_COMMODITY = / \/(commodities|ops\/margins)\/:id/;
const FOR_SUPPLIERS = / \/(lots|my-lots|quotes|supplier-|receivables)/;

/** These would leave the calls after them nothing to work on. */
const TRIED_LATE = /^PUT \/business|\/(withdraw|cancel|decline|reject|settings|close-short)/;

const turnOf = (call: string) => (call.startsWith('DELETE') ? 2 : Number(TRIED_LATE.test(call)));

/** Optional in a schema, but the call is refused without them. */
const NEEDED_ALL_THE_SAME = /^(order_id|gstin|pan|state|pin|bank_ifsc|bank_account|days_early)$/;

const TRIED_IN_TURN = ['20', '12', '6', '50000', '1', 'Checked with both sides', 20, 30, 6, 1, true];

/** The least that a schema accepts, or with `whole` every optional field too. Fields that `known` names take its values. */
function sampleOf(schema: z.core.$ZodType, known: Record<string, unknown>, whole: boolean): unknown {
  const def = (schema as z.core.$ZodTypes)._zod.def;
  switch (def.type) {
    case 'object':
      return Object.fromEntries(
        Object.entries(def.shape).flatMap(([name, field]) => {
          if (!whole && z.safeParse(field, undefined).success && !NEEDED_ALL_THE_SAME.test(name)) return [];
          const fits = name in known && z.safeParse(field, known[name]).success;
          return [[name, fits ? known[name] : sampleOf(field, known, whole)]];
        }),
      );
    case 'optional':
    case 'nullable':
    case 'default':
    case 'prefault':
      return sampleOf(def.innerType, known, whole);
    case 'array':
      return [sampleOf(def.element, known, whole)];
    case 'record':
      return {};
    case 'union':
      return def.options.map((option) => sampleOf(option, known, whole)).at(0);
    case 'intersection':
      return Object.assign({}, sampleOf(def.left, known, whole), sampleOf(def.right, known, whole));
    case 'enum':
      return Object.values(def.entries)[0];
    case 'literal':
      return def.values[0];
    default:
      if (def.type === 'pipe' && def.in._zod.def.type !== 'string') return sampleOf(def.in, known, whole);
      return [...TRIED_IN_TURN, ...Object.values(known)].find((value) => z.safeParse(schema, value).success);
  }
}

function knownValues({ stage, records, ...parties }: Marketplace, owner: Owner, id: string | undefined) {
  const today = stage.today();
  const photo = parties[owner === 'supplier' ? owner : 'buyer'].photo;
  return {
    ...sampleSubmission(),
    day: today,
    id,
    ids: [id],
    receivable_id: id,
    transaction_id: records.repayment.id,
    lot_id: records.lot.id,
    order_id: records.onCredit.id,
    requirement_id: records.requirement.id,
    statement_path: records.statement.id,
    file_path: photo,
    photos: [photo],
    files: [photo],
    slip: photo,
    commodity_id: 'chana',
    ask_price: '5900',
    supplier_price: '5750',
    buyer_price: '6200',
    offer_price: '5700',
    amount: '50000',
    annual_turnover: '9000000',
    days_early: 3,
    window_start: addDays(today, 5),
    window_end: addDays(today, 20),
    eta: after(stage.clock.now(), DAY).toISOString(),
    phone: '+919811100009',
    code: '123456',
    utr: 'ZZZZN00000000777',
    vehicle_no: 'MH24AU7777',
    confirm: 'DELETE',
    irn: 'A'.repeat(64),
    acknowledgement: '1'.repeat(15),
    waybill_number: '1'.repeat(12),
    signed_qr: 'a.b.c',
  };
}

/** Every call that the server answers, each with a request that its schemas accept, aimed at a real record. */
export function sampleCalls(market: Marketplace) {
  const served = Object.entries<Endpoint>(contract).filter(([call]) => !/ \/(demo|files)\//.test(call));
  served.sort(([a], [b]) => turnOf(a) - turnOf(b));
  return served.map(([key, endpoint]) => {
    const call = key as Call;
    const [, name, usual] = TARGETS.find(([pattern]) => pattern.test(call)) ?? [];
    const forStaff = !['public', 'user', 'business', 'verified'].includes(endpoint.access);
    const owner: Owner = forStaff ? 'staff' : (usual ?? (FOR_SUPPLIERS.test(call) ? 'supplier' : 'buyer'));
    const id = name && market.records[name].id;
    const param = BY_COMMODITY.test(call) ? 'chana' : call.endsWith('/:name') ? 'sales' : id;
    const names = call.match(/(?<=:)\w+/g) ?? [];
    if (names.length && !param) throw new Error(`${call} needs a line in TARGETS`);

    const known = knownValues(market, owner, id);
    const { query, body } = endpoint;
    const requestOf = (whole: boolean) => ({
      params: Object.fromEntries(names.map((part) => [part, param ?? ''])),
      query: query && (sampleOf(query, known, whole) as object),
      body: body && body !== 'file' ? sampleOf(body, known, whole) : undefined,
      file:
        body === 'file'
          ? { name: 'lots.csv', bytes: 'Commodity,Grade,Quantity,Price\nChana,A,20,5900' }
          : undefined,
    });
    return {
      call,
      endpoint,
      owner,
      rightful: owner === 'staff' ? market.stage.staff : market[owner],
      onRecord: id !== undefined,
      reads: call.startsWith('GET '),
      request: requestOf(false),
      wholeRequest: requestOf(true),
    };
  });
}
