import { DeskPage } from '@/components/ops';

export default function TicketsDesk() {
  return <DeskPage>{null}</DeskPage>;
}
