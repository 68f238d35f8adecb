import { Body } from '@/components/common';

export default function MarketTab() {
  return <Body>{null}</Body>;
}
