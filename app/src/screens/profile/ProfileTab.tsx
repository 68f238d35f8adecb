import { Body } from '@/components/common';

export default function ProfileTab() {
  return <Body>{null}</Body>;
}
