import { hundredths, shortDecimal } from '@agri/core/rules/decimal';
import { bulkQuantityRule, priceRule, type Problem } from '@agri/core/rules/fields';
import { bagCountRule, bagWeightRule, varietyRule, weightOfBags } from '@agri/core/rules/lots';
import type { Grade } from '@agri/core/rules/quality';
import type { StoredFile } from '@/api/files';
import type { NewProof, OwnLotDetail } from '@/api/own-lots';
import { chosen, optional, placeRules, readWith, toPlace, type TypedPlace } from '../../forms';

/** A lot while it is being typed. */
export interface LotValues {
  /** Chosen at the first try and kept with the unsent form, so that no later try lists a second lot. */
  id: string;
  commodity_id: string;
  grade: Grade | '';
  variety: string;
  in_bags: boolean;
  qty_available: string;
  bags: string;
  bag_weight: string;
  ask_price: string;
  location: TypedPlace;
  photos: StoredFile[];
  papers: NewProof[];
}

export function blankLot(location: TypedPlace): LotValues {
  return {
    id: '',
    commodity_id: '',
    grade: '',
    variety: '',
    in_bags: false,
    qty_available: '',
    bags: '',
    bag_weight: '50',
    ask_price: '',
    location,
    photos: [],
    papers: [],
  };
}

/** Proofs vouch for one lot's goods, so a copy starts with none. */
export function valuesOf(lot: OwnLotDetail): LotValues {
  return {
    ...blankLot(lot.location),
    commodity_id: lot.commodity_id,
    grade: lot.grade,
    variety: lot.variety ?? '',
    qty_available: shortDecimal(hundredths(lot.qty_available)),
    ask_price: shortDecimal(hundredths(lot.ask_price)),
  };
}

/** At harvest the next lot is most often the same goods at the same price. */
export function nextAfter(listed: LotValues): LotValues {
  return { ...listed, id: '', qty_available: '', bags: '', photos: [], papers: [] };
}

/** The quantity in quintals, as typed or as the bags come to. Blank while the bags cannot be read. */
export function quintalsOf({ in_bags, qty_available, bags, bag_weight }: LotValues): string {
  if (!in_bags) return qty_available;
  const count = readWith(bagCountRule, bags);
  const each = readWith(bagWeightRule, bag_weight);
  return count && each ? shortDecimal(weightOfBags(count, each)) : '';
}

export function lotRules({ in_bags }: LotValues) {
  return {
    commodity_id: chosen,
    grade: chosen,
    variety: optional(varietyRule),
    ask_price: priceRule,
    ...(in_bags && { bags: bagCountRule, bag_weight: bagWeightRule }),
    ...placeRules('location'),
  };
}

export function quantityProblem(values: LotValues): Problem | null {
  const read = bulkQuantityRule(quintalsOf(values));
  return 'problem' in read ? read : null;
}

export function detailsOf(values: LotValues) {
  const photos = values.photos.map(({ file_path }): NewProof => ({ type: 'photo', file_path }));
  return {
    commodity_id: values.commodity_id,
    grade: values.grade as Grade,
    variety: values.variety.trim() || null,
    qty_available: quintalsOf(values),
    ask_price: values.ask_price,
    location: toPlace(values.location),
    proofs: [...photos, ...values.papers],
  };
}

type Details = ReturnType<typeof detailsOf>;

/** Only what was changed is sent, so that a new price never brings back stock that was sold meanwhile. */
export function changesBetween(before: LotValues, after: LotValues): Partial<Details> {
  const old = detailsOf(before);
  return Object.fromEntries(
    Object.entries(detailsOf(after)).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(old[name as keyof Details]),
    ),
  );
}
