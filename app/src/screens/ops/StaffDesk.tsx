import { DeskPage } from '@/components/ops';

export default function StaffDesk() {
  return <DeskPage>{null}</DeskPage>;
}
