import { readFileSync } from 'node:fs';
import { addDays } from '@agri/core/rules/dates';
import { lakhGrouped, sum, toDecimal } from '@agri/core/rules/decimal';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { workbook } from '../../../testing/workbook';
import { readStatement } from './read-statement';
import expected from './samples/expected.json';

const read = (...lines) => readStatement(Buffer.from(lines.join('\n')));
const PLAIN = 'Date,Narration,Debit,Credit,Balance';

test.each(Object.entries(expected))('reads the sample %s', async (name, figures) => {
  const statement = await readStatement(readFileSync(new URL(`samples/${name}`, import.meta.url)));
  expect(statement).toMatchObject({ ...figures, balance_adds_up: true });
});

describe('layouts', () => {
  // Each is the same account: ₹1,000 in hand, ₹500 in, then ₹2,000 out.
  const ACCOUNT = {
    rows: 2,
    opening_balance: 1000_00,
    total_credits: 500_00,
    total_debits: 2000_00,
    closing_balance: -500_00,
    first_date: '2026-11-02',
    last_date: '2026-12-13',
    balance_adds_up: true,
  };

  test.each(
    Object.entries({
      'serial numbers, two dates and a currency in the headings': [
        ',S No.,Value Date,Transaction Date,Cheque Number,Transaction Remarks,Withdrawal Amount (INR ),Deposit Amount (INR ),Balance (INR )',
        ',1,01/11/2026,02/11/2026,-,NEFT,0.0,500.0,1500.0',
        ',2,13/12/2026,13/12/2026,-,RTGS,2000.0,0.0,-500.0',
        ',Legends Used in Account Statement',
        ',1. INFT - Internal Fund Transfer',
      ],
      'a Dr/Cr column after the amount and another after the balance': [
        'Sl. No.,Transaction Date,Description,Chq / Ref No.,Amount,Dr / Cr,Balance,Dr / Cr',
        '1,02-11-2026 10:15:00,NEFT,77,500.00,CR,"1,500.00",CR',
        '2,13-12-2026 04:10 PM,RTGS,78,"2,000.00",DR,500.00,DR',
        'Closing balance,"as on 13/12/2026 INR -500.00"',
      ],
      'Cr/Dr before the amount': [
        'No.,Transaction ID,Value Date,Txn Posted Date,Description,Cr/Dr,Transaction Amount(INR),Available Balance(INR)',
        '1,S1,02/11/2026,02/11/2026 09:00:00 AM,NEFT,CR,500,1500',
        '2,S2,13/12/2026,13/12/2026 09:00:00 AM,RTGS,DR,2000,(500.00)',
      ],
      'Dr and Cr inside the cells, newest first': [
        'Date;Narration;Withdrawal (Dr)/ Deposit (Cr);Balance',
        '13-Dec-26;RTGS;2,000.00(Dr);500.00(Dr)',
        '02-Nov-26;NEFT;500.00(Cr);1,500.00(Cr)',
      ],
      'deposits first, a balance brought forward and totals': [
        'DATE,MODE,PARTICULARS,DEPOSITS,WITHDRAWALS,BALANCE',
        '01-11-2026,,B/F,,,1000.00',
        '="02 Nov 2026",,TOTAL GAS STATION,500.00,,1500.00 Cr.',
        ',,second line of the narration,,,',
        ',,Page Total,500.00,0.00,',
        'DATE,MODE,PARTICULARS,DEPOSITS,WITHDRAWALS,BALANCE',
        '13 December 2026,,RTGS,,2000.00,500.00 OD',
        ',,Total,500.00,2000.00,-500.00',
      ],
      'one signed amount': [
        'Date,Details,Amount,Balance',
        '2026-11-02,NEFT,₹500,"₹1,500"',
        '"Dec 13, 2026",RTGS,-₹2000,-₹500',
      ],
      'headings in Hindi and English': [
        'दिनांक / Date|विवरण|नामे / Debit|जमा|शेष',
        '०२.११.२०२६|NEFT||५००|1500',
        '13.12.2026|RTGS|2000|-|500-',
      ],
    }),
  )('%s', async (_, lines) => {
    expect(await read(...lines)).toMatchObject(ACCOUNT);
  });

  test('a workbook with date and number cells', async () => {
    const rows = [
      ['Current account'],
      PLAIN.split(','),
      [new Date('2026-11-02'), 'NEFT', null, 500, 1500],
      [new Date('2026-12-13'), 'RTGS', 2000, null, -500],
    ];
    expect(await readStatement(workbook(rows))).toMatchObject(ACCOUNT);
  });

  test('a file without balances has totals, and claims nothing about balances', async () => {
    expect(await read('Date,Narration,Debit,Credit', '02/11/26,NEFT,,500')).toMatchObject({
      total_credits: 500_00,
      closing_balance: null,
      balance_adds_up: null,
    });
  });
});

test('the average balance weighs each closing balance by its days', async () => {
  const statement = await read(PLAIN, '01/11/26,a,,900,900', '01/11/26,b,,100,1000', '10/11/26,c,1000,,0');
  expect(statement.average_balance).toBe(900_00);
});

test('an altered amount is reported with its row', async () => {
  const statement = await read(
    PLAIN,
    '01/11/26,a,,100,100',
    '02/11/26,b,,100,200',
    '03/11/26,c,,900,300',
    '04/11/26,d,,100,400',
  );
  expect(statement).toMatchObject({ balance_adds_up: false, first_break_row: 4 });
});

test.each([
  [['CHQ RETURN 000021', 'CHQ RETURN CHGS', 'GST ON CHQ RETURN CHGS'], 1],
  [['I/W CHQ RTN', 'NACH RETURN'], 2],
  [['ECS RETURN CHARGES'], 1],
  [['GST RETURN FILING FEE', 'NEFT RETURN', 'CHQ PAID SAMPLE RETAIL'], 0],
])('%j counts as %i returned', async (narrations, count) => {
  const rows = narrations.map((narration, index) => `01/11/26,${narration},1,,${9 - index}`);
  expect((await read(PLAIN, ...rows)).returned_items).toBe(count);
});

describe('a file that is only partly understood gives no totals', () => {
  const [first, second] = ['01/11/26,a,,100,100', '02/11/26,b,,100,200'];
  test.each([
    ['a month-first date', [first, '11/25/26,b,,100,200'], 'statement_bad_date', 3],
    [
      'month-first dates that all look possible',
      ['01/05/26,a,,1,1', '01/09/26,a,,1,2', '02/03/26,a,,1,3', '02/11/26,a,,1,4'],
      'statement_date_order',
      4,
    ],
    ['a last row without a date', [first, second, ',c,,100,300'], 'statement_bad_date', 4],
    [
      'a bad date under an opening balance',
      [',Opening Balance,,,0', '3x/10/26,z,,0,0', first],
      'statement_bad_date',
      3,
    ],
    ['an amount that is no number', [first, '02/11/26,b,,#####,200'], 'statement_bad_amount', 3],
    ['a first row without its amount', ['01/11/26,a,,n/a,100', second], 'statement_no_amount', 2],
    [
      'an unquoted comma in the first amount',
      ['01/11/26,a,12,500.00,,100', second],
      'statement_bad_amount',
      2,
    ],
    ['a decimal comma', [first, '02/11/26,b,,"100,50",200'], 'statement_bad_amount', 3],
    ['both a debit and a credit', [first, '02/11/26,b,5,105,200'], 'statement_bad_amount', 3],
    ['a last row cut short', [first, second, '03/11/26,c,91'], 'statement_no_balance', 4],
    [
      'an unquoted lakh comma',
      [first, second, '03/11/26,c,,1,000.00,1200', '04/11/26,d,,1,1201'],
      'statement_unclear_row',
      4,
    ],
    [
      'debits and credits under each other’s headings',
      ['01/11/26,a,100,,100', '02/11/26,b,100,,200'],
      'statement_balances_differ',
      3,
    ],
  ])('%s', async (_, rows, unreadable, row) => {
    expect(await read(PLAIN, ...rows)).toMatchObject({ unreadable, row });
  });

  test('another currency, or no transactions', async () => {
    expect(await read('Date,Narration,Debit (USD),Credit (USD),Balance', first)).toEqual({
      unreadable: 'statement_no_header',
    });
    expect(await read(PLAIN)).toEqual({ unreadable: 'statement_no_entries' });
  });
});

describe('any account in any layout', () => {
  const movement = fc.record({
    gap: fc.nat(20),
    amount: fc.integer({ min: -5e9, max: 5e9 }).filter((amount) => amount !== 0),
    narration: fc.constantFrom('NEFT MILL', 'UPI/12/FEEDS, UNIT 2', 'रोकड़ जमा', 'RENT; GODOWN', '5" PIPE'),
  });
  const account = fc.record({
    opening: fc.integer({ min: -1e9, max: 1e9 }),
    movements: fc.array(movement, { minLength: 3, maxLength: 25 }),
  });
  const style = fc.record({
    between: fc.constantFrom(',', ';', '\t'),
    oneAmount: fc.boolean(),
    newestFirst: fc.boolean(),
    figure: fc.constantFrom(toDecimal, lakhGrouped),
    date: fc.constantFrom('$3/$2/20$1', '$3-$2-$1', '20$1-$2-$3'),
  });

  function write({ opening, movements }, { between, oneAmount, newestFirst, figure, date }) {
    let [day, balance] = ['2026-01-01', opening];
    const rows = movements.map(({ gap, amount, narration }) => {
      [day, balance] = [addDays(day, gap), balance + amount];
      const size = figure(Math.abs(amount));
      const amounts = oneAmount ? [size, amount < 0 ? 'DR' : 'CR'] : amount < 0 ? [size, ''] : ['', size];
      return [
        day.replace(/20(..)-(..)-(..)/, date),
        narration,
        ...amounts,
        `${figure(Math.abs(balance))} ${balance < 0 ? 'Dr' : 'Cr'}`,
      ];
    });
    const headings = [
      'Txn Date',
      'Particulars',
      ...(oneAmount ? ['Amount', 'Dr/Cr'] : ['Withdrawals', 'Deposits']),
      'Balance',
    ];
    const quoted = (cell) => (cell.includes(between) ? `"${cell}"` : cell);
    return [['Statement of account'], headings, ...(newestFirst ? rows.reverse() : rows)].map((cells) =>
      cells.map(quoted).join(between),
    );
  }

  test('gives its true totals', async () => {
    await fc.assert(
      fc.asyncProperty(account, style, async (books, layout) => {
        const amounts = books.movements.map(({ amount }) => amount);
        expect(await read(...write(books, layout))).toMatchObject({
          rows: amounts.length,
          total_credits: sum(amounts.filter((amount) => amount > 0)),
          total_debits: sum(amounts.filter((amount) => amount < 0).map(Math.abs)),
          closing_balance: books.opening + sum(amounts),
          balance_adds_up: true,
        });
      }),
      { seed: 5, numRuns: 300 },
    );
  });

  test('never adds up with a row taken from its middle', async () => {
    await fc.assert(
      fc.asyncProperty(account, style, fc.nat(), async (books, layout, pick) => {
        const lines = write(books, layout).toSpliced(3 + (pick % (books.movements.length - 2)), 1);
        expect((await read(...lines)).balance_adds_up).not.toBe(true);
      }),
      { seed: 6, numRuns: 200 },
    );
  });
});
