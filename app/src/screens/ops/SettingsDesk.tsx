import { DeskPage } from '@/components/ops';

export default function SettingsDesk() {
  return <DeskPage>{null}</DeskPage>;
}
