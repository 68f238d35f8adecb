import { Page } from '@/components/common';

export default function RequirementFormScreen() {
  return <Page title="">{null}</Page>;
}
