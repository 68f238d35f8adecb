import { type InboxNotice, useMarkRead } from '@/api/notifications';
import { useBusiness, useSession } from '@/context/session';
import { useOnline } from '@/hooks/useOnline';
import { useAppNavigation } from '@/navigation/routes';

/** Each kind of record's screen, and the tab that stands in for it when a notice names no record. */
const RECORDS = {
  order: { screen: 'Order', tab: 'Orders' },
  lot: { screen: 'Lot', tab: 'Market' },
  requirement: { screen: 'Requirement', tab: 'Market' },
  receivable: { screen: 'Receivable', tab: 'Finance' },
  loan: { screen: 'Loan', tab: 'Finance' },
} as const;

/** Marks a notice as read and goes to its record, in the role that it was sent to. */
export function useOpenNotice(): (notice: InboxNotice) => void {
  const navigation = useAppNavigation();
  const { switchRole } = useSession();
  const business = useBusiness();
  const markRead = useMarkRead();
  const online = useOnline();

  function goToAccount(kind: string): void {
    if (kind.startsWith('bank_change')) navigation.navigate('BankDetails');
    else if (business.status === 'rejected') navigation.navigate('BusinessSetup');
    else navigation.popTo('Home', { screen: 'Profile' });
  }

  function goTo({ opens, subject_id: id, kind }: InboxNotice): void {
    if (opens === 'business') goToAccount(kind);
    else if (opens === 'finance') navigation.popTo('Home', { screen: 'Finance' });
    else if (opens === 'support') navigation.popTo('Home', { screen: 'Support' });
    else if (opens === 'score') navigation.navigate('CreditScore');
    else if (opens === 'documents') navigation.navigate('Documents', { orderId: id ?? undefined });
    else if (id) navigation.navigate(RECORDS[opens].screen, { id });
    else navigation.popTo('Home', { screen: RECORDS[opens].tab });
  }

  return (notice) => {
    if (online && !notice.read_at) markRead.fire({ body: { id: notice.id } });
    if (notice.role && business.roles.includes(notice.role)) switchRole(notice.role);
    goTo(notice);
  };
}
