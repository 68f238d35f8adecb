import { DeskPage } from '@/components/ops';

export default function LoanBookDesk() {
  return <DeskPage>{null}</DeskPage>;
}
