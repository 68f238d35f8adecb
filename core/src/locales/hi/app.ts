import { common } from './app/common';
import { shell } from './app/shell';
import { auth } from './app/auth';
import { demo } from './app/demo';
import { accounts } from './app/accounts';
import { profile } from './app/profile';
import { inbox } from './app/inbox';
import { settings } from './app/settings';
import { lots } from './app/lots';
import { market } from './app/market';
import { selling } from './app/selling';
import { orders } from './app/orders';
import { requirements } from './app/requirements';
import { payments } from './app/payments';
import { delivery } from './app/delivery';
import { disputes } from './app/disputes';
import { receivables } from './app/receivables';
import { credit } from './app/credit';
import { transfers } from './app/transfers';
import { underwriting } from './app/underwriting';
import { creditDesk } from './app/credit-desk';
import { documents } from './app/documents';
import { support } from './app/support';
import { insurance } from './app/insurance';
import { privacy } from './app/privacy';
import { reports } from './app/reports';
import { names } from './names';
import { problems } from './problems';

export const strings = {
  ...names,
  problems,
  common,
  shell,
  auth,
  demo,
  accounts,
  profile,
  inbox,
  settings,
  lots,
  market,
  selling,
  orders,
  requirements,
  payments,
  delivery,
  disputes,
  receivables,
  transfers,
  credit,
  underwriting,
  creditDesk,
  documents,
  support,
  insurance,
  privacy,
  reports,
};
