import { DeskPage } from '@/components/ops';

export default function ReportsDesk() {
  return <DeskPage>{null}</DeskPage>;
}
