import { Page } from '@/components/common';

export default function ReceivableScreen() {
  return <Page title="">{null}</Page>;
}
