import { DeskPage } from '@/components/ops';

export default function LoanReviewsDesk() {
  return <DeskPage>{null}</DeskPage>;
}
