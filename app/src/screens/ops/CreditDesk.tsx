import { DeskPage } from '@/components/ops';

export default function CreditDesk() {
  return <DeskPage>{null}</DeskPage>;
}
