import { Page } from '@/components/common';

export default function LotFormScreen() {
  return <Page title="">{null}</Page>;
}
