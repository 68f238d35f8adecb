import { Page } from '@/components/common';

export default function BusinessSetupScreen() {
  return <Page title="">{null}</Page>;
}
