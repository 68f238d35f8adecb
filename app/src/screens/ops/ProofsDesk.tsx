import { DeskPage } from '@/components/ops';

export default function ProofsDesk() {
  return <DeskPage>{null}</DeskPage>;
}
