import { DeskPage } from '@/components/ops';

export default function SearchDesk() {
  return <DeskPage>{null}</DeskPage>;
}
