import { DeskPage } from '@/components/ops';

export default function InsuranceDesk() {
  return <DeskPage>{null}</DeskPage>;
}
