import { useTranslation } from 'react-i18next';
import { useOrder } from '@/api/orders';
import { Card, FileThumb, Hint, Loaded, Row, Section, ValueRow } from '@/components/common';
import { useFormats } from '@/hooks/useFormats';

/** What the goods were sold as, to hold beside the buyer's evidence. */
export function ListedProofs({ orderId }: { orderId: string }) {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <Section title={t('disputes.desk.listed')}>
      <Loaded query={useOrder(orderId)}>
        {({ proofs }) => (
          <Card look="plain">
            {!proofs.length && <Hint>{t('disputes.desk.noneListed')}</Hint>}
            {proofs.flatMap(({ id, params, tested_on }) =>
              Object.entries(params).map(([test, value]) => (
                <ValueRow
                  key={id + test}
                  label={formats.labTest(test)}
                  hint={tested_on ? formats.fullDay(tested_on) : undefined}
                  value={test.endsWith('_pct') ? formats.percent(value) : formats.number(value)}
                />
              )),
            )}
            {proofs.length > 0 && (
              <Row wrap>
                {proofs.map(({ id, file }, place) => (
                  <FileThumb key={id} file={file} label={t('common.files.open', { number: place + 1 })} />
                ))}
              </Row>
            )}
          </Card>
        )}
      </Loaded>
    </Section>
  );
}
