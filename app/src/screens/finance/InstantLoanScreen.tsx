import { Page } from '@/components/common';

export default function InstantLoanScreen() {
  return <Page title="">{null}</Page>;
}
