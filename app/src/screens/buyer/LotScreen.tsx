import { Page } from '@/components/common';

export default function LotScreen() {
  return <Page title="">{null}</Page>;
}
