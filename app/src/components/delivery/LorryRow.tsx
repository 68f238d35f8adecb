import { dayOf } from '@agri/core/rules/dates';
import { plateOf } from '@agri/core/rules/delivery/lorries';
import { useTranslation } from 'react-i18next';
import type { Lorry } from '@/api/delivery';
import { showStoredFile } from '@/api/files';
import { Chip, Figure, Hint, IconDisc, Link, Row, Stack, Text } from '@/components/common';
import { useFormats } from '@/hooks/useFormats';
import { useToday } from '@/hooks/useNow';
import { LorryDisc } from './LorryDisc';

function Timing({ lorry: { status, eta, delivered_at, late } }: { lorry: Lorry }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();
  if (status === 'called_off') return null;
  const due = t(`delivery.lorry.${late ? 'missed' : dayOf(eta) === today ? 'etaToday' : 'eta'}`, { eta });
  return (
    <Figure
      align="right"
      size="body"
      ink={late ? 'error' : undefined}
      label={delivered_at ? t('delivery.lorry.arrived', { at: delivered_at }) : due}
      value={formats.time(delivered_at ?? eta)}
    />
  );
}

function Progress({ lorry }: { lorry: Lorry }) {
  const { t } = useTranslation();
  const today = useToday();
  const { status, pickup_on: day, loaded_qty: loaded, received_qty: received } = lorry;
  if (status === 'delivered')
    return <Hint ink="text">{t('delivery.lorry.weighed', { loaded, received })}</Hint>;
  const loads = day === today ? t('delivery.lorry.loadsToday') : t('delivery.lorry.loadsOn', { day });
  return (
    <Row wrap>
      {lorry.late && <Chip tone="error" icon="alarm-outline" label={t('delivery.lorry.late')} />}
      {status === 'assigned' && <Chip tone="waiting" label={loads} />}
      {status === 'dispatched' && !lorry.late && <Chip tone="success" label={t('delivery.lorry.onTheWay')} />}
      {status === 'called_off' && <Chip tone="error" label={t('delivery.lorry.neverArrived')} />}
      {!!loaded && <Hint ink="text">{t('delivery.lorry.loaded', { qty: loaded })}</Hint>}
    </Row>
  );
}

/** `caption` stands in for the transporter where lorries of several orders are listed together. */
export function LorryRow({ lorry, caption }: { lorry: Lorry; caption?: string }) {
  const { t } = useTranslation();
  const { status, driver_phone_last4: last4, first_eta } = lorry;
  const trouble = lorry.late || status === 'called_off';
  return (
    <Row align="flex-start" gap="md">
      {status === 'delivered' ? (
        <IconDisc name="checkmark" />
      ) : (
        <LorryDisc tone={trouble ? 'error' : 'success'} />
      )}
      <Stack gap="xs" grow>
        <Row align="flex-start">
          <Stack gap="none" grow>
            <Text bold>{plateOf(lorry.vehicle_no)}</Text>
            <Hint>{`${t('common.qtl', { qty: lorry.qty })} · ${caption ?? lorry.transporter}`}</Hint>
          </Stack>
          <Timing lorry={lorry} />
        </Row>
        {!!last4 && !lorry.delivered_at && <Hint>{t('delivery.lorry.driver', { last4 })}</Hint>}
        {!!first_eta && !lorry.delivered_at && <Hint>{t('delivery.lorry.wasDue', { eta: first_eta })}</Hint>}
        <Progress lorry={lorry} />
      </Stack>
    </Row>
  );
}

export function SlipLinks({ lorry: { loading_slip, weighbridge_slip } }: { lorry: Lorry }) {
  const { t } = useTranslation();
  if (!loading_slip && !weighbridge_slip) return null;
  return (
    <Row wrap gap="lg">
      {loading_slip && (
        <Link
          icon="receipt-outline"
          label={t('delivery.lorry.loadingSlip')}
          onPress={() => showStoredFile(loading_slip)}
        />
      )}
      {weighbridge_slip && (
        <Link
          icon="receipt-outline"
          label={t('delivery.lorry.weighbridgeSlip')}
          onPress={() => showStoredFile(weighbridge_slip)}
        />
      )}
    </Row>
  );
}
