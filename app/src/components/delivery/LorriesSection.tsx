import { hundredths } from '@agri/core/rules/decimal';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Delivery, Lorry } from '@/api/delivery';
import { Card, Divider, Notice, Section } from '@/components/common';
import { LorryRow, SlipLinks } from './LorryRow';

interface Props {
  delivery: Delivery;
  controlsFor?: (lorry: Lorry) => ReactNode;
}

export function LorriesSection({ delivery, controlsFor }: Props) {
  const { t } = useTranslation();
  const { shipments, unassigned_qty: qty } = delivery;
  const count = shipments.length;
  const toAssign = hundredths(qty) > 0;
  if (!count && !toAssign) return null;
  const firstAwaited = !count && delivery.view !== 'staff';
  return (
    <Section
      title={count ? t('delivery.lorries', { count }) : t('delivery.lorriesTitle')}
      aside={t('delivery.route', { from: delivery.pickup.district, to: delivery.location.district })}
    >
      {count > 0 && (
        <Card>
          {shipments.map((lorry, place) => (
            <Fragment key={lorry.id}>
              {place > 0 && <Divider />}
              <LorryRow lorry={lorry} />
              <SlipLinks lorry={lorry} />
              {controlsFor?.(lorry)}
            </Fragment>
          ))}
        </Card>
      )}
      {toAssign && (
        <Notice
          icon="time-outline"
          text={firstAwaited ? t('delivery.noLorryYet') : t('delivery.stillToAssign', { qty })}
        />
      )}
    </Section>
  );
}
