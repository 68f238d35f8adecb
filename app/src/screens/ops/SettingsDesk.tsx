import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '@/api/settings';
import { History } from '@/components/accounts/desk/History';
import { Body, FilterChips, Loaded } from '@/components/common';
import { DeskPage } from '@/components/ops';
import { Features } from '@/components/settings/Features';
import { FreightRates } from '@/components/settings/FreightRates';
import { Margins } from '@/components/settings/Margins';
import { Numbers } from '@/components/settings/Numbers';
import { PlatformDetails } from '@/components/settings/PlatformDetails';
import { Ports } from '@/components/settings/Ports';

const SECTIONS = {
  platform: PlatformDetails,
  features: Features,
  margins: Margins,
  freight: FreightRates,
  ports: Ports,
  numbers: Numbers,
  history: () => <History subject="settings" />,
};
type SectionName = keyof typeof SECTIONS;

export default function SettingsDesk() {
  const { t } = useTranslation();
  const [shown, setShown] = useState<SectionName>('platform');
  const Shown = SECTIONS[shown];
  const options = (Object.keys(SECTIONS) as SectionName[]).map((value) => ({
    value,
    label: t(`settings.sections.${value}`),
  }));
  return (
    <DeskPage>
      <Body wide>
        <FilterChips label={t('shell.desks.settings')} options={options} value={shown} onChange={setShown} />
        <Loaded query={useSettings()}>{(settings) => <Shown {...settings} />}</Loaded>
      </Body>
    </DeskPage>
  );
}
