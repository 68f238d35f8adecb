import type { DeskLine } from '@agri/core/contract/credit-desk';
import { hundredths } from '@agri/core/rules/decimal';
import { reasonRule, rupeesRule } from '@agri/core/rules/fields';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCutLimit, useFreeze } from '@/api/credit-desk';
import { Card, Chip, Notice, ProgressBar, Row, Section, SubmitButton, Text } from '@/components/common';
import { ConfirmSheet, FormSheet, readWith, RupeesField, TextField, useForm } from '@/components/forms';

interface SheetProps {
  line: DeskLine;
  onClose: () => void;
}

export function LineChip({ line }: { line: DeskLine }) {
  const { t } = useTranslation();
  return (
    <Chip
      dot
      tone={line.frozen_at ? 'error' : 'success'}
      label={t(line.frozen_at ? 'creditDesk.line.frozen' : 'creditDesk.line.active')}
    />
  );
}

function FreezeSheet({ line, step, onClose }: SheetProps & { step: 'freeze' | 'unfreeze' }) {
  const { t } = useTranslation();
  const change = useFreeze(step);
  return (
    <ConfirmSheet
      danger={step === 'freeze'}
      title={t(`creditDesk.line.${step}`)}
      text={t(`creditDesk.line.${step}Hint`)}
      confirmLabel={t(`creditDesk.line.${step}`)}
      reasonLabel={t(step === 'freeze' ? 'creditDesk.line.reasonShown' : 'common.reason')}
      onConfirm={(reason) => change.send({ params: { id: line.id }, body: { reason } })}
      onClose={onClose}
    />
  );
}

function CutSheet({ line, onClose }: SheetProps) {
  const { t } = useTranslation();
  const cut = useCutLimit();
  const lowerLimit = rupeesRule(hundredths(line.used), hundredths(line.limit) - 1);
  const form = useForm({
    initial: { limit: '', reason: '' },
    rules: { limit: lowerLimit, reason: reasonRule },
    onSubmit: async (body) => {
      await cut.send({ params: { id: line.id }, body });
      onClose();
    },
  });
  const limit = readWith(lowerLimit, form.values.limit);
  const title = t('creditDesk.line.cut');
  return (
    <FormSheet
      danger
      title={title}
      form={form}
      submitLabel={limit === null ? title : t('creditDesk.line.cutTo', { limit })}
      onClose={onClose}
    >
      <RupeesField
        label={t('creditDesk.line.newLimit')}
        hint={t('creditDesk.line.cutHint', { used: line.used })}
        {...form.field('limit')}
      />
      <TextField multiline label={t('common.reason')} {...form.field('reason')} />
    </FormSheet>
  );
}

export function LinePanel({ line }: { line: DeskLine }) {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'freeze' | 'unfreeze' | 'cut' | null>(null);
  const close = () => setSheet(null);
  const [used, limit] = [hundredths(line.used), hundredths(line.limit)];
  const usage = t('credit.line.usage', { used, limit });
  const step = line.frozen_at ? 'unfreeze' : 'freeze';
  return (
    <Section title={t('creditDesk.line.title')} aside={<LineChip line={line} />}>
      <Card look="plain">
        <Text bold>{usage}</Text>
        <ProgressBar color="brown" share={used / limit} label={usage} />
        {!!line.frozen_at && (
          <Notice
            text={t('creditDesk.line.frozenSince', { on: line.frozen_at, reason: line.freeze_reason })}
          />
        )}
        <Row wrap>
          <SubmitButton
            small
            look="outline"
            label={t(`creditDesk.line.${step}`)}
            onPress={() => setSheet(step)}
          />
          {used < limit && (
            <SubmitButton
              small
              look="outline"
              label={t('creditDesk.line.cut')}
              onPress={() => setSheet('cut')}
            />
          )}
        </Row>
      </Card>
      {sheet === 'cut' ? (
        <CutSheet line={line} onClose={close} />
      ) : (
        sheet && <FreezeSheet line={line} step={sheet} onClose={close} />
      )}
    </Section>
  );
}
