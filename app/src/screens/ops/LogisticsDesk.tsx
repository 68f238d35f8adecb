import { DeskPage } from '@/components/ops';

export default function LogisticsDesk() {
  return <DeskPage>{null}</DeskPage>;
}
