import { DeskPage } from '@/components/ops';

export default function PricingDesk() {
  return <DeskPage>{null}</DeskPage>;
}
