import { Body } from '@/components/common';

export default function BuyerFinanceTab() {
  return <Body>{null}</Body>;
}
