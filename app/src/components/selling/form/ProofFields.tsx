import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@/hooks/useFormats';
import { IconButton, IconRow, SubmitButton } from '../../common';
import { AttachmentsField, type Form } from '../../forms';
import { ProofSheet } from '../ProofSheet';
import type { LotValues } from './lot-values';

/** `room` is how many more proofs the lot can take. */
export function ProofFields({ form, room }: { form: Form<LotValues>; room: number }) {
  const { t } = useTranslation();
  const { day } = useFormats();
  const [adding, setAdding] = useState(false);
  const { commodity_id, photos, papers } = form.values;
  return (
    <>
      <AttachmentsField
        label={t('lots.form.photos')}
        kinds={['image']}
        max={room - papers.length}
        {...form.field('photos')}
      />
      {papers.map((paper) => {
        const type = t(`market.proofTypes.${paper.type}`);
        const others = papers.filter((other) => other !== paper);
        return (
          <IconRow
            key={paper.file_path}
            icon="document-text-outline"
            title={type}
            hint={paper.tested_on && day(paper.tested_on)}
            aside={
              <IconButton
                icon="close"
                ink="secondary"
                label={t('lots.form.removePaper', { type })}
                onPress={() => form.set('papers', others)}
              />
            }
          />
        );
      })}
      {!!commodity_id && photos.length + papers.length < room && (
        <SubmitButton
          small
          look="outline"
          icon="flask-outline"
          label={t('lots.form.addPaper')}
          onPress={() => setAdding(true)}
        />
      )}
      {adding && (
        <ProofSheet
          title={t('lots.proofs.add')}
          commodityId={commodity_id}
          room={1}
          types={['lab_report', 'certificate']}
          onSave={(added) => form.set('papers', [...papers, ...added])}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}
