import { BankFiles } from '@/components/payouts/desk/BankFiles';
import { TransfersDesk } from '@/components/payouts/desk/TransfersDesk';

export default function PayoutsDesk() {
  return (
    <TransfersDesk
      stages={['to_export', 'exported', 'held', 'paid_out']}
      tools={(showStage) => <BankFiles onMade={() => showStage('exported')} />}
    />
  );
}
