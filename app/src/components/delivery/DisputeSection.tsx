import { useTranslation } from 'react-i18next';
import type { Delivery } from '@/api/delivery';
import { showStoredFile, type StoredFile } from '@/api/files';
import { Card, Chip, Divider, FileThumb, Hint, Link, Row, Section, Stack, Text } from '@/components/common';

function Statement({
  by,
  text,
  files,
  label,
}: {
  by: string;
  text: string;
  files: StoredFile[];
  label: (number: number) => string;
}) {
  return (
    <>
      <Stack gap="none">
        <Hint>{by}</Hint>
        <Text selectable>{text}</Text>
      </Stack>
      {files.length > 0 && (
        <Row wrap>
          {files.map((file, place) => (
            <FileThumb key={file.file_path} file={file} label={label(place + 1)} />
          ))}
        </Row>
      )}
    </>
  );
}

export function DisputeSection({ delivery }: { delivery: Delivery }) {
  const { t } = useTranslation();
  const { dispute } = delivery;
  if (!dispute) return null;
  const { outcome, lab_report } = dispute;
  const bearer = delivery.view !== 'buyer' && delivery.dispute?.borne_by;
  return (
    <Section
      title={t(`disputes.kinds.${dispute.kind}`)}
      aside={
        <Chip
          tone={outcome ? 'neutral' : 'waiting'}
          label={t(outcome ? `disputes.outcomes.${outcome}` : 'disputes.open')}
        />
      }
    >
      <Card>
        <Statement
          by={t(`disputes.raisedBy.${dispute.kind}`, { at: dispute.created_at })}
          text={dispute.reason}
          files={dispute.photos}
          label={(number) => t('disputes.photo', { number })}
        />
        {lab_report && (
          <Row>
            <Link
              icon="flask-outline"
              label={t('disputes.raise.labReport')}
              onPress={() => showStoredFile(lab_report)}
            />
          </Row>
        )}
        {!!dispute.reply && (
          <>
            <Divider />
            <Statement
              by={t('disputes.reply.heading')}
              text={dispute.reply}
              files={dispute.reply_files}
              label={(number) => t('common.files.open', { number })}
            />
          </>
        )}
        {outcome && (
          <>
            <Divider />
            <Stack gap="none">
              <Hint>{t('disputes.decidedOn', { at: dispute.resolved_at })}</Hint>
              <Text bold>
                {t(`disputes.decisions.${outcome}`, {
                  allowance: dispute.allowance,
                  qty: dispute.rejected_qty,
                })}
              </Text>
              {!!bearer && <Text bold>{t(`disputes.borneBy.${bearer}`)}</Text>}
              <Text selectable>{dispute.resolution_note}</Text>
            </Stack>
          </>
        )}
      </Card>
    </Section>
  );
}
