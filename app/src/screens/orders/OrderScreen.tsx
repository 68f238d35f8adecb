import { Page } from '@/components/common';

export default function OrderScreen() {
  return <Page title="">{null}</Page>;
}
