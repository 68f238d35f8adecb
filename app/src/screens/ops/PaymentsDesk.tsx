import { DeskPage } from '@/components/ops';

export default function PaymentsDesk() {
  return <DeskPage>{null}</DeskPage>;
}
