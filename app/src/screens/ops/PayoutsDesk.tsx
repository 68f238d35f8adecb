import { DeskPage } from '@/components/ops';

export default function PayoutsDesk() {
  return <DeskPage>{null}</DeskPage>;
}
