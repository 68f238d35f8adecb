import { and, eq, isNull } from 'drizzle-orm';
import type { Feature } from '../../base/feature';
import { bankChanges, businesses } from '../../base/tables/accounts';
import { awaitsApproval } from './bank/close-bank-change';
import { bankRoutes } from './bank/routes';
import { businessRoutes } from './business/routes';
import { forgetOldCodes } from './sign-in/codes';
import { signInRoutes } from './sign-in/routes';
import { staffRoutes } from './staff/routes';
import { awaitsVerification, verificationRoutes } from './verification/routes';

export const accounts: Feature = {
  routes: [...signInRoutes, ...businessRoutes, ...verificationRoutes, ...bankRoutes, ...staffRoutes],
  jobs: [forgetOldCodes],
  queues: {
    verification: ({ db }) => db.select({ id: businesses.id }).from(businesses).where(awaitsVerification),
    bank_changes: ({ db }) => db.select({ id: bankChanges.id }).from(bankChanges).where(awaitsApproval),
  },
  invariants: {
    'payouts are held while a change of bank account waits': ({ db }) =>
      db
        .select({ id: businesses.id })
        .from(bankChanges)
        .innerJoin(businesses, eq(businesses.id, bankChanges.business_id))
        .where(and(awaitsApproval, isNull(businesses.bank_change_requested_at))),
  },
};
