import { DeskPage } from '@/components/ops';

export default function BankChangesDesk() {
  return <DeskPage>{null}</DeskPage>;
}
