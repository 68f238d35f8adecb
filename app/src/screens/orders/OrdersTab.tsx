import { Body } from '@/components/common';

export default function OrdersTab() {
  return <Body>{null}</Body>;
}
