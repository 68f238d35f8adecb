import { TransfersDesk } from '@/components/payouts/desk/TransfersDesk';

export default function PaymentsDesk() {
  return <TransfersDesk stages={['reported', 'unreported', 'received']} />;
}
