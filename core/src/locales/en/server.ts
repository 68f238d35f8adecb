import { base } from './server/base';
import { accounts } from './server/accounts';
import { lots } from './server/lots';
import { trade } from './server/trade';
import { delivery } from './server/delivery';
import { transfers } from './server/transfers';
import { payouts } from './server/payouts';
import { credit } from './server/credit';
import { underwriting } from './server/underwriting';
import { sheets } from './server/sheets';
import { documents } from './server/documents';
import { support } from './server/support';
import { insurance } from './server/insurance';
import { privacy } from './server/privacy';
import { reports } from './server/reports';
import { names } from './names';
import { problems } from './problems';

export const strings = {
  ...names,
  problems,
  base,
  accounts,
  lots,
  trade,
  delivery,
  transfers,
  payouts,
  credit,
  underwriting,
  sheets,
  documents,
  support,
  insurance,
  privacy,
  reports,
};
