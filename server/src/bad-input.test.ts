import { expect, test } from 'vitest';
import { openMarketplace } from './testing/marketplace';
import { sampleCalls } from './testing/sample-calls';
import { tableReader } from './testing/stored';

const ODD_VALUES = [
  ...[undefined, null, true, 0, -1, 0.5, 2 ** 31, 2 ** 53 - 1, [], [null], {}],
  ...['', ' ', '0', '-1', '0.01', '1e9', 'NaN', '99999', '9999999', '9999999999', '9'.repeat(30)],
  ...[
    'a\u0000b c',
    'a\ud800b c',
    "'; --",
    '%_\\ :* & ! (',
    '<b>{{a}} $t(b)</b>',
    'constructor',
    'चना 🌾',
    'x'.repeat(5000),
  ],
  ...['2027-02-30', '0000-01-01', '2000-01-01', '2099-12-31', '9999-12-31', '2099-12-31T23:59:59Z'],
  ...['00000000-0000-0000-0000-000000000000', '..'],
];

const ODD_FILES = [
  '',
  '\u0000\u0001\u0002',
  '%PDF-',
  'PK\u0003\u0004',
  '"a,\n',
  Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0]),
];

/** Every copy of `value` in which one part, at any depth, is replaced by an odd value. */
function* spoilt(value, path) {
  if (typeof value !== 'object' || value === null) return;
  for (const [key, part] of Object.entries(value)) {
    const having = (changed) =>
      Object.assign(Array.isArray(value) ? [...value] : { ...value }, { [key]: changed });
    const odd = Array.isArray(part) ? [...ODD_VALUES, [...part, ...part]] : ODD_VALUES;
    for (const changed of odd)
      yield [`${path}.${key} = ${JSON.stringify(changed)?.slice(0, 30)}`, having(changed)];
    for (const [what, changed] of spoilt(part, `${path}.${key}`)) yield [what, having(changed)];
  }
}

/** Each field is spoilt in the least request that has it, so that an optional field's sample stops no other. */
function* spoiltRequests({ endpoint, request, wholeRequest }) {
  for (const part of ['query', 'body']) {
    for (const [name, value] of Object.entries(wholeRequest[part] ?? {})) {
      for (const [what, changed] of spoilt({ [name]: value }, part)) {
        const sent = { ...request[part], ...changed };
        const read = part === 'query' ? Object.fromEntries(new URLSearchParams(sent)) : sent;
        yield { what, request: { ...request, [part]: sent }, valid: endpoint[part].safeParse(read).success };
      }
    }
  }
}

test('what a schema does not accept is refused, and changes nothing', { timeout: 120_000 }, async () => {
  const market = await openMarketplace();
  const readTables = await tableReader(market.stage.db);
  const before = await readTables();
  const faults = [];
  let turn = 0;
  for (const sample of sampleCalls(market)) {
    const { call, endpoint, rightful, request } = sample;
    for (const part of ['query', 'body'].filter((name) => request[name]))
      if (!endpoint[part].safeParse(request[part]).success)
        faults.push(`${call}: its sample ${part} does not fit`);
    // One reader refuses them all, so each field is sent a different few.
    const trials = [...spoiltRequests(sample)].filter(({ valid }) => !valid && turn++ % 7 === 0);
    if (request.body)
      trials.push(...['text', 7, []].map((body) => ({ what: 'body', request: { ...request, body } })));
    for (const name of Object.keys(request.params))
      for (const odd of ['0', 'constructor', 'a\u0000b', "'; --"])
        if (!endpoint.params?.safeParse({ [name]: odd }).success)
          trials.push({ what: odd, request: { ...request, params: { [name]: odd } } });

    for (const { what, request: sent } of trials) {
      const { status, body } = await rightful.attempt(call, sent);
      if (status === 200 && what.endsWith('undefined')) continue;
      if (![404, 422].includes(status) || !body.message) faults.push(`${call}: ${what} gave ${status}`);
    }
  }
  expect(faults).toEqual([]);
  const after = await readTables();
  expect(Object.keys(before).filter((table) => before[table] !== after[table])).toEqual([]);
});

test(
  'odd values that a schema accepts never break a call, and a refusal changes nothing',
  { timeout: 120_000 },
  async () => {
    const market = await openMarketplace();
    const readTables = await tableReader(market.stage.db);
    const faults = [];
    for (const sample of sampleCalls(market)) {
      const { call, rightful, request, reads } = sample;
      const trials = [...spoiltRequests(sample)].filter(({ valid }) => valid);
      if (request.file)
        trials.push(
          ...ODD_FILES.map((bytes) => ({ what: 'file', request: { file: { name: 'a.csv', bytes } } })),
        );

      const refused = [];
      for (const { what, request: sent } of trials) {
        const { status } = await rightful.attempt(call, sent);
        // A 403 would mean that an earlier call had shut the caller out, and this one was never tried.
        if (status >= 500 || status === 403) faults.push(`${call}: ${what} gave ${status}`);
        if (status !== 200 && !reads) refused.push(sent);
      }
      if (!refused.length) continue;

      // Reading every table is slow, so the refused requests are sent again between two readings.
      let before = await readTables();
      for (const sent of refused)
        if ((await rightful.attempt(call, sent)).status === 200) before = await readTables();
      const after = await readTables();
      // A wrong code counts as a try.
      const changed = Object.keys(after).filter(
        (table) => table !== 'sms_codes' && before[table] !== after[table],
      );
      if (changed.length) faults.push(`${call} was refused but changed ${changed}`);
    }
    expect(faults).toEqual([]);
  },
);
