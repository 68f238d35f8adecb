import { Page } from '@/components/common';

export default function RequirementsScreen() {
  return <Page title="">{null}</Page>;
}
