import { Page } from '@/components/common';

export default function RequirementScreen() {
  return <Page title="">{null}</Page>;
}
