import { Page } from '@/components/common';

export default function OrderPaymentScreen() {
  return <Page title="">{null}</Page>;
}
