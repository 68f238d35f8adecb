import type { Feature } from './base/feature';
import { accounts } from './features/accounts/feature';
import { catalogue } from './features/catalogue/feature';
import { credit } from './features/credit/feature';
import { delivery } from './features/delivery/feature';
import { documents } from './features/documents/feature';
import { insurance } from './features/insurance/feature';
import { ledger } from './features/ledger/feature';
import { lots } from './features/lots/feature';
import { market } from './features/market/feature';
import { notifications } from './features/notifications/feature';
import { privacy } from './features/privacy/feature';
import { receivables } from './features/receivables/feature';
import { reports } from './features/reports/feature';
import { search } from './features/search/feature';
import { settings } from './features/settings/feature';
import { support } from './features/support/feature';
import { suspension } from './features/suspension/feature';
import { trade } from './features/trade/feature';
import { transfers } from './features/transfers/feature';
import { underwriting } from './features/underwriting/feature';
import { uploads } from './features/uploads/feature';

/** In the order that their jobs run: goods before the money for them, and messages last. */
export const FEATURES: Feature[] = [
  catalogue,
  settings,
  uploads,
  ledger,
  accounts,
  lots,
  trade,
  delivery,
  documents,
  credit,
  receivables,
  transfers,
  market,
  underwriting,
  insurance,
  support,
  suspension,
  search,
  privacy,
  reports,
  notifications,
];

/** One part of every feature, in one table. */
export function gathered<Part extends 'settlements' | 'openActions' | 'queues' | 'invariants'>(part: Part) {
  return Object.assign({}, ...FEATURES.map((feature) => feature[part])) as NonNullable<Feature[Part]>;
}
