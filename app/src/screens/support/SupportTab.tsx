import { Body } from '@/components/common';

export default function SupportTab() {
  return <Body>{null}</Body>;
}
