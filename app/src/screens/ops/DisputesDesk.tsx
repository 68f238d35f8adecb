import { DeskPage } from '@/components/ops';

export default function DisputesDesk() {
  return <DeskPage>{null}</DeskPage>;
}
