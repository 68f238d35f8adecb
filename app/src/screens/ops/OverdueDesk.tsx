import { DeskPage } from '@/components/ops';

export default function OverdueDesk() {
  return <DeskPage>{null}</DeskPage>;
}
