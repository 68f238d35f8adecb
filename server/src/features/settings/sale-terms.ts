import type { BasisPoints, Paise } from '@agri/core/rules/money';
import type { StateCode } from '@agri/core/rules/places';
import type { SaleTerms } from '@agri/core/rules/pricing';
import type { Settings } from './store';

export function freightRate(settings: Settings, from: StateCode, to: StateCode): Paise {
  return (
    settings.freight_rates[`${from}-${to}`] ??
    (from === to ? settings.freight_within_state : settings.freight_between_states)
  );
}

interface Sale {
  buyer_price: Paise;
  /** The commodity's rate. */
  gst_pct: BasisPoints;
  from: StateCode;
  to: StateCode;
  exported: boolean;
}

/** Today's terms for selling goods that lie in one state to a buyer in another. An export carries no tax. */
export function saleTerms(settings: Settings, { buyer_price, gst_pct, from, to, exported }: Sale): SaleTerms {
  return {
    buyer_price,
    freight_rate: freightRate(settings, from, to),
    gst_pct: exported ? 0 : gst_pct,
    sale_within_state: !exported && to === settings.platform?.location.state,
  };
}
