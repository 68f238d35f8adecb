import { DeskPage } from '@/components/ops';

export default function VerificationDesk() {
  return <DeskPage>{null}</DeskPage>;
}
