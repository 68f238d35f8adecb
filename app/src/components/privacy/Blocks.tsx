import { useTranslation } from 'react-i18next';
import type { Deletion } from '@/api/privacy';
import { useFormats } from '@/hooks/useFormats';
import { useAppNavigation } from '@/navigation/routes';
import { Card, Hint, type IconName, IconRow, Section } from '../common';

type Block = Deletion['blocks'][number];

const KINDS = {
  order: { icon: 'cube-outline', opens: 'Order' },
  receivable: { icon: 'cash-outline', opens: 'Receivable' },
  transfer: { icon: 'swap-horizontal-outline', opens: null },
  loan: { icon: 'card-outline', opens: 'Loan' },
  write_off: { icon: 'alert-circle-outline', opens: 'Loan' },
  debt: { icon: 'wallet-outline', opens: null },
} as const satisfies Record<Block['kind'], { icon: IconName; opens: string | null }>;

/** What is in the way of a deletion. A row leads to where it can be settled. */
export function Blocks({ blocks }: { blocks: Block[] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { rupees } = useFormats();
  if (!blocks.length) return null;
  return (
    <Section title={t('privacy.blocked.title')}>
      <Hint>{t('privacy.blocked.text')}</Hint>
      <Card>
        {blocks.map(({ kind, id, reference, amount }) => {
          const { icon, opens } = KINDS[kind];
          return (
            <IconRow
              key={id}
              icon={icon}
              tone="waiting"
              title={t(`privacy.blocks.${kind}`, { reference })}
              hint={amount ? rupees(amount) : undefined}
              onPress={opens ? () => navigation.navigate(opens, { id }) : undefined}
            />
          );
        })}
      </Card>
    </Section>
  );
}
