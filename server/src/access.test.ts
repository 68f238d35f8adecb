import { SCOPES } from '@agri/core/contract/endpoint';
import { contract } from '@agri/core/contract/index';
import { expect, test } from 'vitest';
import { openBusiness } from './demo/steps/accounts';
import { openMarketplace, PRICES } from './testing/marketplace';
import { sampleCalls } from './testing/sample-calls';
import { tableReader } from './testing/stored';

const OPEN_TO_ALL = [
  'GET /commodities',
  'GET /countries',
  'GET /files/:file_path',
  'GET /health',
  'POST /auth/request-code',
  'POST /auth/verify',
];

/** What the other side of a trade may do too. Everything else on a record is its owner's alone. */
const FOR_BOTH_SIDES = [
  'GET /orders/:id',
  'GET /orders/:id/delivery',
  'GET /orders/:id/documents',
  'GET /orders/:id/insurance',
  'GET /quotes/:id',
  'GET /requirements/:id',
  'POST /orders/:id/cancel',
  'POST /orders/:id/insurance',
  'POST /shipments/:id/challan',
  'POST /tickets',
];

/** An open requirement is put to every supplier who matches it. */
const ON_OFFER = ['GET /requirements/:id'];

const MAKING_PAPERS = [
  'POST /orders/:id/e-invoices',
  'POST /shipments/:id/challan',
  'POST /documents/:id/cancel',
  'POST /ops/shipments/:id/e-waybill',
];

const forStaff = ({ access }) => access === 'staff' || SCOPES.includes(access);
const isRefusal = (status) => status >= 400 && status < 500;

async function staffWith(stage, scope) {
  const phone = `+91900000008${SCOPES.indexOf(scope)}`;
  await stage.staff.call('POST /ops/staff', { body: { phone, scopes: [scope] } });
  return stage.signIn(phone);
}

/** The status with which a business that is no party to the record must be turned away, if it must. */
function refusalOfOutsider({ call, endpoint, onRecord }, verified) {
  if (forStaff(endpoint)) return 404;
  if (endpoint.access === 'verified' && !verified) return 403;
  if (!onRecord || ON_OFFER.includes(call)) return null;
  // Someone else's upload is refused as a field, just as one that does not exist.
  return /bank-statements|credit-applications/.test(call) ? 422 : 404;
}

function refusalOfStaff({ call, endpoint: { access }, onRecord, reads }, scope) {
  if (access === 'business' || access === 'verified') return 409;
  if (SCOPES.includes(access)) return access === scope ? null : 404;
  if (MAKING_PAPERS.includes(call)) return scope === 'ops' || scope === 'finance' ? null : 409;
  return access === 'user' && onRecord && !reads && scope !== 'ops' ? 404 : null;
}

test('only a few calls are open to all, and everything under /ops is for staff', () => {
  const calls = Object.entries(contract).filter(([call]) => !call.includes(' /demo/'));
  const named = (pick) => calls.filter(pick).map(([call]) => call);
  expect(named(([, { access }]) => access === 'public').sort()).toEqual(OPEN_TO_ALL);
  expect(named(([call, endpoint]) => call.includes(' /ops/') && !forStaff(endpoint))).toEqual([]);
});

test(
  'every call refuses everyone who has no right to it, and changes nothing',
  { timeout: 120_000 },
  async () => {
    const market = await openMarketplace();
    const { stage, buyer, supplier, unverified } = market;
    const unrelated = await openBusiness(stage);
    const suspended = await openBusiness(stage);
    await stage.staff.call('POST /ops/businesses/:id/suspend', {
      params: { id: suspended.id },
      body: { reason: 'Forged papers' },
    });
    const newcomer = await stage.signIn('+919811100001');
    const desks = [];
    for (const scope of SCOPES) desks.push([scope, await staffWith(stage, scope)]);
    const samples = sampleCalls(market).filter(({ endpoint }) => endpoint.access !== 'public');
    const readTables = await tableReader(stage.db);
    const before = await readTables();

    const faults = [];
    for (const sample of samples) {
      const { call, endpoint, request, owner, onRecord } = sample;
      const needsBusiness = endpoint.access === 'business' || endpoint.access === 'verified';
      const trials = [
        ['a stranger', stage.stranger, 401],
        ['a user with no business', newcomer, needsBusiness ? 403 : refusalOfOutsider(sample, false)],
        ['an unverified business', unverified, refusalOfOutsider(sample, false)],
        ['a suspended business', suspended, refusalOfOutsider(sample, false)],
        ['an unrelated business', unrelated, refusalOfOutsider(sample, true)],
        ...desks.map(([scope, desk]) => [`${scope} staff`, desk, refusalOfStaff(sample, scope)]),
      ];
      for (const [who, client, expected] of trials.filter(([, , status]) => status)) {
        const { status, body } = await client.attempt(call, request);
        if (status !== expected)
          faults.push(`${call} gave ${who} ${status} ${body.message}, not ${expected}`);
      }
      if (!onRecord || FOR_BOTH_SIDES.includes(call)) continue;
      for (const [side, client] of Object.entries({ buyer, supplier }).filter(([side]) => side !== owner)) {
        const { status } = await client.attempt(call, request);
        if (!isRefusal(status)) faults.push(`${call} gave the ${side} ${status}`);
      }
    }
    expect(faults).toEqual([]);
    const after = await readTables();
    expect(Object.keys(before).filter((table) => before[table] !== after[table])).toEqual([]);

    // The refusals above mean something only if the same requests reach their records for those with the right.
    for (const { call, rightful, request } of samples.filter(({ onRecord }) => onRecord)) {
      const { status } = await rightful.attempt(call, request);
      if (![200, 409, 422].includes(status)) faults.push(`${call} gave its owner ${status}`);
    }
    expect(faults).toEqual([]);
  },
);

test('no answer holds what its reader may not see', { timeout: 120_000 }, async () => {
  const market = await openMarketplace();
  const { stage, buyer, supplier, rival, records } = market;
  const reads = sampleCalls(market).filter(({ reads }) => reads);
  const drivers = (await stage.db.execute('select driver_phone from shipments')).rows.map((row) =>
    row.driver_phone.slice(-10),
  );
  const privateTo = ({ phone, row, bank_account }) => [phone.slice(3), row.pan, row.bank_ifsc, bank_account];
  const neverShown = [buyer, supplier, rival].flatMap(({ row }) => [
    row.bank_account_sealed,
    row.bank_account_digest,
  ]);
  const staffOnly = ['"margin', '"standing_margin"', ...drivers];
  const buyersFigures = [PRICES.buyer, records.completed.total_amount];

  const readers = [
    [
      'the buyer',
      buyer,
      [...privateTo(supplier), ...privateTo(rival), PRICES.supplier, PRICES.rival, supplier.photo],
    ],
    ['the supplier', supplier, [...privateTo(buyer), ...privateTo(rival), ...buyersFigures, PRICES.rival]],
    [
      'a rival',
      rival,
      [...privateTo(buyer), ...privateTo(supplier), ...buyersFigures, PRICES.supplier, buyer.photo],
    ],
  ].map(([who, client, hidden]) => [who, client, [...hidden, ...staffOnly, client.bank_account]]);
  const credit = await staffWith(stage, 'credit');
  readers.push(['credit staff', credit, [buyer, supplier, rival].map((party) => party.bank_account)]);

  const leaks = new Set();
  const shown = new Set();
  for (const [who, client, hidden] of readers) {
    for (const { call, request } of reads) {
      const ids = 'id' in request.params ? Object.values(records).map(({ id }) => id) : [undefined];
      const sides = [undefined, 'buyer', 'supplier'].slice(0, 'id' in request.params ? 1 : 3);
      for (const [id, side] of ids.flatMap((id) => sides.map((side) => [id, side]))) {
        if (call.includes(' /ops/') && client !== credit) continue;
        const parts = { params: { ...request.params, id }, query: { ...request.query, side, format: 'csv' } };
        const text = (await client.attempt(call, parts)).bytes.toString();
        for (const secret of [...hidden, ...neverShown].filter((secret) => text.includes(secret)))
          leaks.add(`${call} showed ${who} ${secret}`);
        for (const price of Object.values(PRICES).filter((price) => text.includes(price))) shown.add(price);
      }
    }
  }
  expect([...leaks]).toEqual([]);
  expect([...shown].sort()).toEqual(Object.values(PRICES).sort());
});
