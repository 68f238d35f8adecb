import { DeskPage } from '@/components/ops';

export default function PapersDesk() {
  return <DeskPage>{null}</DeskPage>;
}
