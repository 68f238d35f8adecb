import { Body } from '@/components/common';

export default function SupplierFinanceTab() {
  return <Body>{null}</Body>;
}
