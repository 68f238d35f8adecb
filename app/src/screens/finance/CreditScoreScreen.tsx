import { Page } from '@/components/common';

export default function CreditScoreScreen() {
  return <Page title="">{null}</Page>;
}
