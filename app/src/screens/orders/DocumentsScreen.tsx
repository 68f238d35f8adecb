import { Page } from '@/components/common';

export default function DocumentsScreen() {
  return <Page title="">{null}</Page>;
}
