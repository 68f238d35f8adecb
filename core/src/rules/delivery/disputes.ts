import { type Paise, worth } from '../money';
import type { Kilograms } from '../weight';
import { type Credit, creditFor, type Sale, totalOf, uncredited } from './credits';
import type { SettledWeights } from './weights';

export const DISPUTE_KINDS = ['quality', 'never_arrived'] as const;

export const OUTCOMES = ['refused', 'allowance', 'part_rejected', 'fully_rejected'] as const;
export type Outcome = (typeof OUTCOMES)[number];

export const BEARERS = ['supplier', 'platform'] as const;
export type Bearer = (typeof BEARERS)[number];

export const MAX_EVIDENCE_FILES = 6;

export type Ruling =
  | { outcome: 'refused' }
  | { outcome: 'allowance'; borne_by: Bearer; allowance: Paise }
  | { outcome: 'part_rejected'; borne_by: Bearer; rejected_qty: Kilograms }
  | { outcome: 'fully_rejected'; borne_by: Bearer };

interface Disputed {
  kind: (typeof DISPUTE_KINDS)[number];
  sale: Sale & { supplier_price: Paise };
  weights: Pick<SettledWeights, 'loaded_qty' | 'billed_qty'>;
  /** What the buyer has already had back for weight. */
  earlier: Credit[];
}

interface Remedy {
  credits: Credit[];
  /** Off the supplier's goods, before GST. */
  deduction: Paise;
}

/** The buyer's credit, and its cost at the supplier's own price: never the platform's margin or freight. */
function redress(
  ruling: Exclude<Ruling, { outcome: 'refused' }>,
  { kind, sale, weights, earlier }: Disputed,
) {
  const qty = weights.billed_qty;
  switch (ruling.outcome) {
    case 'allowance': {
      const terms = { ...sale, buyer_price: ruling.allowance, freight_rate: 0 };
      const credit = creditFor(sale, earlier, { cause: 'allowance', qty }, terms);
      return { credit, cost: credit.taxable_amount };
    }
    case 'part_rejected':
      return {
        credit: creditFor(sale, earlier, { cause: 'rejection', qty: ruling.rejected_qty }),
        cost: worth(ruling.rejected_qty, sale.supplier_price),
      };
    case 'fully_rejected':
      return {
        credit: {
          cause: kind === 'quality' ? 'rejection' : 'undelivered',
          qty,
          ...uncredited(sale, earlier),
        } as const,
        cost: worth(weights.loaded_qty, sale.supplier_price),
      };
  }
}

/** What a ruling does to each side's money. */
export function remedyFor(ruling: Ruling, disputed: Disputed): Remedy {
  if (ruling.outcome === 'refused') return { credits: [], deduction: 0 };
  const { credit, cost } = redress(ruling, disputed);
  const goods = worth(disputed.weights.loaded_qty, disputed.sale.supplier_price);
  return {
    credits: totalOf([credit]) ? [credit] : [],
    deduction: ruling.borne_by === 'supplier' ? Math.min(cost, goods) : 0,
  };
}

/** The side that a ruling counts against. Where the platform bears the cost, neither lost. */
export function loserOf(ruling: Ruling): 'buyer' | 'supplier' | null {
  if (ruling.outcome === 'refused') return 'buyer';
  return ruling.borne_by === 'supplier' ? 'supplier' : null;
}
