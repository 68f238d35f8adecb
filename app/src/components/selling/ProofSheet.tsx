import { dayRule } from '@agri/core/rules/fields';
import { labValueRule, PROOF_TYPES } from '@agri/core/rules/lots';
import { useTranslation } from 'react-i18next';
import { useCommodities } from '@/api/catalogue';
import type { StoredFile } from '@/api/files';
import type { NewProof } from '@/api/own-lots';
import { useFormats } from '@/hooks/useFormats';
import { useToday } from '@/hooks/useNow';
import { Hint, Segments } from '../common';
import { atLeast, AttachmentsField, DateField, FormSheet, NumberField, optional, useForm } from '../forms';

type ProofType = NewProof['type'];

interface Props {
  title: string;
  commodityId: string;
  /** How many photos may be sent together. */
  room: number;
  type?: ProofType;
  types?: readonly ProofType[];
  onSave: (proofs: NewProof[]) => unknown;
  onClose: () => void;
}

const NO_VALUES: Record<string, string> = {};

const filledIn = (params: Record<string, string>) =>
  Object.fromEntries(Object.entries(params).filter(([, value]) => value.trim()));

/** Takes photos, a certificate, or a lab report with the values of the commodity's own tests. */
export function ProofSheet({
  title,
  commodityId,
  room,
  type: firstType = 'lab_report',
  types = PROOF_TYPES,
  onSave,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const { labTest } = useFormats();
  const today = useToday();
  const limits = useCommodities().find(({ id }) => id === commodityId)?.quality_limits ?? [];
  const labRules = Object.fromEntries(limits.map(({ test }) => [`params.${test}`, optional(labValueRule)]));
  const mostFiles = (type: ProofType) => (type === 'photo' ? room : 1);
  const form = useForm({
    initial: {
      type: firstType,
      files: [] as StoredFile[],
      tested_on: '',
      params: NO_VALUES,
    },
    rules: ({ type }) => (type === 'lab_report' ? { tested_on: dayRule, ...labRules } : {}),
    check: ({ type, files, params }) => ({
      files:
        files.length > mostFiles(type)
          ? { problem: 'too_many', params: { max: mostFiles(type) } }
          : type === 'photo' && files.some(({ kind }) => kind !== 'image')
            ? { problem: 'photo_needed' }
            : atLeast(1, files),
      params: type === 'lab_report' && !Object.keys(filledIn(params)).length && { problem: 'no_lab_values' },
    }),
    onSubmit: async ({ type, files, tested_on, params }) => {
      const findings = type === 'lab_report' && { tested_on, params: filledIn(params) };
      await onSave(files.map(({ file_path }) => ({ type, file_path, ...findings })));
      onClose();
    },
  });
  const { type } = form.values;
  const noValues = form.field('params').error;

  return (
    <FormSheet title={title} form={form} submitLabel={t('common.save')} onClose={onClose}>
      <Segments
        label={t('lots.proofs.type')}
        options={types.map((value) => ({ value, label: t(`market.proofTypes.${value}`) }))}
        {...form.field('type')}
      />
      <AttachmentsField
        label={t(`lots.proofs.files.${type}`)}
        max={mostFiles(type)}
        kinds={type === 'photo' ? ['image'] : undefined}
        {...form.field('files')}
      />
      {type === 'lab_report' && (
        <>
          <DateField label={t('lots.proofs.testedOn')} max={today} {...form.field('tested_on')} />
          <Hint role={noValues ? 'alert' : undefined} ink={noValues ? 'error' : 'secondary'}>
            {noValues ?? t('lots.proofs.values')}
          </Hint>
          {limits.map(({ test }) => (
            <NumberField
              key={test}
              label={labTest(test)}
              unit={test.endsWith('_pct') ? '%' : test.endsWith('_mm') ? t('lots.proofs.mm') : undefined}
              {...form.field(`params.${test}`)}
            />
          ))}
        </>
      )}
    </FormSheet>
  );
}
