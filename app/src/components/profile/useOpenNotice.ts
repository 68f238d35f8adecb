import { type InboxNotice, useMarkRead } from '@/api/notifications';
import { useBusiness, useSession } from '@/context/session';
import { useOnline } from '@/hooks/useOnline';
import { useAppNavigation } from '@/navigation/routes';

/** Each kind of record's screen, and the tab that stands in for it when a notice names no record. */
const RECORDS = {
  order: ['Order', 'Orders'],
  lot: ['Lot', 'Market'],
  requirement: ['Requirement', 'Market'],
  receivable: ['Receivable', 'Finance'],
  loan: ['Loan', 'Finance'],
} as const;

/** Marks a notice as read and goes to its record, in the role that it was sent to. */
export function useOpenNotice(): (notice: InboxNotice) => void {
  const navigation = useAppNavigation();
  const { switchRole } = useSession();
  const business = useBusiness();
  const markRead = useMarkRead();
  const online = useOnline();

  function goTo({ opens, subject_id: id, kind }: InboxNotice): void {
    switch (opens) {
      case 'finance':
        return navigation.popTo('Home', { screen: 'Finance' });
      case 'support':
        return navigation.popTo('Home', { screen: 'Support' });
      case 'score':
        return navigation.navigate('CreditScore');
      case 'documents':
        return navigation.navigate('Documents', { orderId: id ?? undefined });
      case 'business':
        if (kind.startsWith('bank_change')) return navigation.navigate('BankDetails');
        return business.status === 'rejected'
          ? navigation.navigate('BusinessSetup')
          : navigation.popTo('Home', { screen: 'Profile' });
      default: {
        const [record, tab] = RECORDS[opens];
        return id ? navigation.navigate(record, { id }) : navigation.popTo('Home', { screen: tab });
      }
    }
  }

  return (notice) => {
    if (online && !notice.read_at) markRead.fire({ body: { id: notice.id } });
    if (notice.role && business.roles.includes(notice.role)) switchRole(notice.role);
    goTo(notice);
  };
}
