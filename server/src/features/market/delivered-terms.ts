import { INDIA } from '@agri/core/rules/businesses';
import type { BasisPoints, Paise } from '@agri/core/rules/money';
import type { StateCode } from '@agri/core/rules/places';
import { landedPrice } from '@agri/core/rules/pricing';
import type { Actor } from '../../base/actor';
import { saleTerms } from '../settings/sale-terms';
import type { Settings } from '../settings/store';

/** The reader's own state, or for an overseas buyer the first port's. Staff have none. */
export function destinationOf({ business }: Actor, settings: Settings): StateCode | undefined {
  return business ? (business.state ?? settings.ports[0]?.state) : undefined;
}

interface Priced {
  buyer_price: Paise;
  gst_pct: BasisPoints;
  state: StateCode;
}

/** What a lot would cost the reader, delivered. */
export function deliveredTerms(
  actor: Actor,
  settings: Settings,
  lot: Priced,
  to = destinationOf(actor, settings),
) {
  if (!to) return { gst_pct: lot.gst_pct, freight_rate: null, sale_within_state: false, landed_price: null };
  const terms = saleTerms(settings, {
    buyer_price: lot.buyer_price,
    gst_pct: lot.gst_pct,
    from: lot.state,
    to,
    exported: !!actor.business && actor.business.country !== INDIA,
  });
  return { ...terms, landed_price: landedPrice(terms) };
}
