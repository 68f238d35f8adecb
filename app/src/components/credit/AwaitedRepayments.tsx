import { useLoan } from '@/api/credit';
import { BankTransferCard } from '@/components/payouts/BankTransferCard';

/** Bank transfers towards a loan that have not arrived yet, so that none is sent twice. */
export function AwaitedRepayments({ loanId }: { loanId: string }) {
  return useLoan(loanId).data?.awaited_transfer_ids.map((id) => (
    <BankTransferCard key={id} transferId={id} />
  ));
}
