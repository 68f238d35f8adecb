import { Body } from '@/components/common';

export default function MyLotsTab() {
  return <Body>{null}</Body>;
}
