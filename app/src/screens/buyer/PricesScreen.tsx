import { hundredths } from '@agri/core/rules/decimal';
import { FEWEST_TRADES } from '@agri/core/rules/lots';
import { useTranslation } from 'react-i18next';
import { useOpenPrices } from '@/api/market';
import { TrendChart } from '@/components/charts/TrendChart';
import { Body, Card, Hint, Loaded, Page, Section } from '@/components/common';
import { PriceRange } from '@/components/lots/PriceRange';
import { useSession } from '@/context/session';
import { useFormats } from '@/hooks/useFormats';
import { useParams } from '@/navigation/routes';

export default function PricesScreen() {
  const { t } = useTranslation();
  const { month, rupees } = useFormats();
  const { role } = useSession();
  const { id } = useParams<'Prices'>();
  return (
    <Page title={t('market.prices.of', { id })}>
      <Loaded query={useOpenPrices(id, role)}>
        {(open) => (
          <Body>
            <PriceRange prices={open} />
            {open.trend.some(({ prices }) => prices) && (
              <Section title={t('market.prices.trend')}>
                <Card look="plain">
                  <TrendChart
                    points={open.trend.map(({ prices, ...point }) => ({
                      label: month(point.month),
                      value: prices && hundredths(prices.middle),
                      ...(prices && { low: hundredths(prices.low), high: hundredths(prices.high) }),
                    }))}
                    format={rupees}
                    caption={t('market.prices.caption')}
                    reference={
                      open.msp ? { name: t('market.prices.mspName'), value: hundredths(open.msp) } : undefined
                    }
                  />
                </Card>
              </Section>
            )}
            <Hint>{t(`market.prices.method.${role}`, { fewest: FEWEST_TRADES })}</Hint>
            {!!open.msp_season && <Hint>{t('market.prices.season', { season: open.msp_season })}</Hint>}
          </Body>
        )}
      </Loaded>
    </Page>
  );
}
