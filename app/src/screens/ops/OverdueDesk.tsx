import { AccountsQueue, useViews } from '@/components/credit/desk/Queues';

export default function OverdueDesk() {
  return <AccountsQueue {...useViews(['overdue', 'write_off'])} />;
}
