import type { Grade } from '@agri/core/rules/quality';
import type { CastName } from '../cast';
import { uploadPaper, uploadPhoto } from '../steps/files';
import { listLot, proveLot } from '../steps/lots';
import type { DemoStage, Story } from '../story';

/** Supplier, commodity, grade, quintals, ask, variety, and the lab's values if the lot is proven. */
type Listing = [CastName, string, Grade, string, string, string?, Record<string, string>?];

const grain = (moisture_pct: string, foreign_matter_pct: string, damaged_pct: string, more = {}) => ({
  moisture_pct,
  foreign_matter_pct,
  damaged_pct,
  ...more,
});

const LAST_WEEK: Listing[] = [
  ['marudhara', 'bajra', 'B', '380', '2450'],
  ['neelgagan', 'masoor', 'B', '140', '6650'],
  ['amberfield', 'jaggery', 'A', '90', '4200', 'Kolhapuri'],
  [
    'processor',
    'soybean-meal',
    'A',
    '600',
    '3850',
    undefined,
    { moisture_pct: '10.8', protein_pct: '46.5', fibre_pct: '5.4' },
  ],
  ['processor', 'groundnut', 'B', '160', '6400', 'TAG 24'],
  ['kesarvan', 'maize', 'B', '900', '2050', undefined, grain('14.6', '1', '1.2')],
  ['neelgagan', 'chana', 'B', '700', '5700', 'JG 14', grain('13.1', '1.2', '2.6')],
  ['amberfield', 'red-chilli', 'A', '45', '17500', 'Byadgi'],
  ['marudhara', 'mustard', 'A', '320', '6450', undefined, grain('7.1', '1.1', '0.8', { oil_pct: '41.2' })],
  ['kesarvan', 'soybean', 'B', '500', '5250', 'JS 9560'],
  ['supplier', 'tur', 'A', '50', '7900', 'Maruti', grain('11.6', '0.7', '2.1')],
  ['supplier', 'cumin', 'A', '60', '22000'],
];

const THIS_WEEK: Listing[] = [
  ['marudhara', 'cumin', 'A', '75', '23400', 'GC 4', grain('8.2', '0.9', '0.7')],
  ['neelgagan', 'wheat', 'A', '650', '2780', 'Sharbati'],
  ['kesarvan', 'chana', 'A', '800', '5820', 'JG 11', grain('11.8', '0.8', '1.9', { weevilled_pct: '1.1' })],
  ['neelgagan', 'moong', 'A', '180', '8300', undefined, grain('10.4', '0.9', '1.2')],
  ['supplier', 'soybean', 'A', '120', '5400', 'JS 335', grain('10.2', '1.1', '1.6', { oil_pct: '19.3' })],
  ['kesarvan', 'wheat', 'B', '450', '2590', 'Lokwan', grain('11.1', '0.6', '1.7')],
  [
    'amberfield',
    'turmeric',
    'A',
    '80',
    '13500',
    'Rajapuri',
    grain('9.4', '0.8', '1.5', { curcumin_pct: '3.6' }),
  ],
  ['supplier', 'chana', 'A', '200', '5900', 'Vijay', grain('11.2', '0.6', '1.4', { weevilled_pct: '0.8' })],
];

async function list(
  stage: DemoStage,
  [name, commodity_id, grade, qty_available, ask_price, variety, labValues]: Listing,
) {
  const lot = await listLot(stage.cast[name], { commodity_id, grade, qty_available, ask_price, variety });
  if (labValues) await proveLot(stage, stage.cast[name], lot, labValues);
  return lot;
}

async function* marketLots(stage: DemoStage) {
  yield stage.daysAgo(6);
  for (const listing of LAST_WEEK) await list(stage, listing);
  yield stage.hoursAgo(3);
  for (const listing of THIS_WEEK) await list(stage, listing);
}

/** A draft, a proof that was rejected, and two that wait for staff. */
async function* lotsInProgress(stage: DemoStage) {
  const { supplier } = stage.cast;
  yield stage.daysAgo(1);
  await listLot(supplier, {
    commodity_id: 'tur',
    grade: 'B',
    qty_available: '110',
    ask_price: '7400',
    status: 'draft',
  });
  const params = { id: (await list(stage, ['supplier', 'wheat', 'A', '300', '2650', 'Lokwan'])).id };
  const photo = { type: 'photo', file_path: await uploadPhoto(supplier, 'wheat') } as const;
  const { id } = await supplier.call('POST /lots/:id/proofs', { params, body: photo });
  await stage.staff.call('POST /ops/proofs/:id/reject', {
    params: { id },
    body: { reason: 'Show the bags too, not only the grain.' },
  });

  const report = await uploadPaper(supplier, 'Lab report', [
    'Wheat, Lokwan',
    'Moisture 11.4%',
    'Foreign matter 0.5%',
    'Damaged 1.1%',
  ]);
  const body = {
    type: 'lab_report',
    file_path: report,
    params: grain('11.4', '0.5', '1.1'),
    tested_on: stage.today(),
  } as const;
  await supplier.call('POST /lots/:id/proofs', { params, body });
  const { marudhara } = stage.cast;
  const moong = await list(stage, ['marudhara', 'moong', 'B', '95', '7900']);
  await marudhara.call('POST /lots/:id/proofs', {
    params: { id: moong.id },
    body: { type: 'photo', file_path: await uploadPhoto(marudhara, 'moong') },
  });
}

export const lotsStories: Story[] = [marketLots, lotsInProgress];
