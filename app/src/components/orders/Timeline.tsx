import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Order } from '@/api/orders';
import { colors, tightText } from '@/constants/theme';
import { useFormats } from '@/hooks/useFormats';
import { Hint, Icon, Row } from '../common';

const STEPS = ['confirmed', 'paid', 'dispatched', 'delivered', 'quality_accepted'] as const;

export function Timeline({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { day } = useFormats();
  const reached = STEPS.filter((step) => order[`${step}_at`]).length;
  const expected: Partial<Record<(typeof STEPS)[number], string | null>> = order.closed_at
    ? {}
    : { paid: order.payment_due_date, delivered: order.promised_date };
  return (
    <View role="list" aria-label={t('orders.timeline')} style={styles.steps}>
      {STEPS.map((step, place) => {
        const at = (step === 'paid' && order.paid_at && order.paid_on) || order[`${step}_at`];
        const by = expected[step];
        const current = place === reached - 1 && !order.closed_at;
        return (
          <View key={step} role="listitem" style={styles.step}>
            <Row gap="none">
              <View
                style={[styles.line, place < reached && styles.travelled, place === 0 && styles.hidden]}
              />
              <Icon
                size={22}
                name={current ? 'radio-button-on' : at ? 'checkmark-circle' : 'ellipse-outline'}
                ink={at ? 'action' : 'secondary'}
              />
              <View
                style={[
                  styles.line,
                  place < reached - 1 && styles.travelled,
                  place === STEPS.length - 1 && styles.hidden,
                ]}
              />
            </Row>
            <Hint
              align="center"
              bold={current}
              ink={current ? 'action' : at ? 'text' : 'secondary'}
              style={styles.label}
              numberOfLines={1}
              adjustsFontSizeToFit
              {...tightText}
            >
              {t(`orders.steps.${step}`)}
            </Hint>
            {!!(at || by) && (
              <Hint align="center" {...tightText}>
                {at ? day(at) : t('orders.by', { by })}
              </Hint>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', marginHorizontal: -8 },
  step: { flex: 1 },
  line: { flex: 1, height: 2, backgroundColor: colors.disabled },
  travelled: { backgroundColor: colors.bar },
  hidden: { opacity: 0 },
  label: { marginTop: 2 },
});
