import { Page } from '@/components/common';

export default function LoanScreen() {
  return <Page title="">{null}</Page>;
}
