import type { Desk } from '@agri/core/rules/desks';
import type { ComponentType } from 'react';
import ArchiveDesk from './ArchiveDesk';
import BankChangesDesk from './BankChangesDesk';
import CreditDesk from './CreditDesk';
import DisputesDesk from './DisputesDesk';
import InsuranceDesk from './InsuranceDesk';
import LoanBookDesk from './LoanBookDesk';
import LoanReviewsDesk from './LoanReviewsDesk';
import LogisticsDesk from './LogisticsDesk';
import OverdueDesk from './OverdueDesk';
import PapersDesk from './PapersDesk';
import PaymentsDesk from './PaymentsDesk';
import PayoutsDesk from './PayoutsDesk';
import PricingDesk from './PricingDesk';
import ProofsDesk from './ProofsDesk';
import ReportsDesk from './ReportsDesk';
import SearchDesk from './SearchDesk';
import SettingsDesk from './SettingsDesk';
import StaffDesk from './StaffDesk';
import TicketsDesk from './TicketsDesk';
import VerificationDesk from './VerificationDesk';

export const DESKS: Record<Desk, ComponentType> = {
  verification: VerificationDesk,
  proofs: ProofsDesk,
  pricing: PricingDesk,
  logistics: LogisticsDesk,
  disputes: DisputesDesk,
  credit: CreditDesk,
  loan_reviews: LoanReviewsDesk,
  overdue: OverdueDesk,
  payments: PaymentsDesk,
  payouts: PayoutsDesk,
  bank_changes: BankChangesDesk,
  papers: PapersDesk,
  insurance: InsuranceDesk,
  tickets: TicketsDesk,
  search: SearchDesk,
  loan_book: LoanBookDesk,
  reports: ReportsDesk,
  archive: ArchiveDesk,
  settings: SettingsDesk,
  staff: StaffDesk,
};
