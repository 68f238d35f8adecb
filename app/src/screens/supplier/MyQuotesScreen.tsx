import { Page } from '@/components/common';

export default function MyQuotesScreen() {
  return <Page title="">{null}</Page>;
}
