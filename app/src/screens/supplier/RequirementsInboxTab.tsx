import { Body } from '@/components/common';

export default function RequirementsInboxTab() {
  return <Body>{null}</Body>;
}
