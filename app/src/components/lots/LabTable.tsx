import { hundredths } from '@agri/core/rules/decimal';
import { withinLimit } from '@agri/core/rules/lots';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCommodities } from '@/api/catalogue';
import { useFormats } from '@/hooks/useFormats';
import { Divider, Hint, Icon, Row, Stack, Text } from '../common';

/** A lab report's values beside the commodity's usual limits. */
export function LabTable({ values, commodityId }: { values: Record<string, string>; commodityId: string }) {
  const { t } = useTranslation();
  const { labTest, number, percent } = useFormats();
  const limits = useCommodities().find(({ id }) => id === commodityId)?.quality_limits ?? [];
  const tests = [...new Set([...limits.map(({ test }) => test), ...Object.keys(values)])];

  function rowOf(test: string, value: string) {
    const { min = null, max = null } = limits.find((limit) => limit.test === test) ?? {};
    const show = (figure: string) =>
      test.endsWith('_pct')
        ? percent(figure)
        : test.endsWith('_mm')
          ? t('market.lab.mm', { figure })
          : number(figure);
    const within = withinLimit(hundredths(value), {
      min: min === null ? null : hundredths(min),
      max: max === null ? null : hundredths(max),
    });
    const bounds =
      min && max
        ? `${show(min)}–${show(max)}`
        : max
          ? t('market.lab.max', { limit: show(max) })
          : min && t('market.lab.min', { limit: show(min) });
    return (
      <Stack key={test} gap="sm">
        <Divider />
        <Row>
          <Text grow>{labTest(test)}</Text>
          <Text bold ink={within ? 'text' : 'error'}>
            {show(value)}
          </Text>
          <Text ink="secondary" align="right" style={styles.limit}>
            {bounds}
          </Text>
          <View style={styles.verdict}>
            {!!bounds && (
              <Icon
                size={18}
                name={within ? 'checkmark-circle' : 'alert-circle'}
                ink={within ? 'action' : 'error'}
                label={t(within ? 'market.lab.within' : 'market.lab.outside')}
              />
            )}
          </View>
        </Row>
      </Stack>
    );
  }

  return (
    <>
      <Row>
        <Hint grow>{t('market.lab.test')}</Hint>
        <Hint>{t('market.lab.result')}</Hint>
        <Hint align="right" style={styles.limit}>
          {t('market.lab.limit')}
        </Hint>
        <View style={styles.verdict} />
      </Row>
      {tests.map((test) => !!values[test] && rowOf(test, values[test]))}
    </>
  );
}

const styles = StyleSheet.create({ limit: { width: '30%' }, verdict: { width: 18 } });
