import { Page } from '@/components/common';

export default function InboxScreen() {
  return <Page title="">{null}</Page>;
}
