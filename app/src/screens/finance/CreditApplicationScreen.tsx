import { Page } from '@/components/common';

export default function CreditApplicationScreen() {
  return <Page title="">{null}</Page>;
}
