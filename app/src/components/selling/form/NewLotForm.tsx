import { reference } from '@agri/core/rules/references';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { newLotId, useListLot } from '@/api/own-lots';
import { refusalOf } from '@/api/refusal';
import { announce } from '@/context/announcements';
import { Button, SubmitButton } from '../../common';
import { Checkbox, FormSheet, useForm } from '../../forms';
import { detailsOf, lotRules, type LotValues, nextAfter, quantityProblem } from './lot-values';
import { LotFields } from './LotFields';

interface Props {
  initial: LotValues;
  /** The name under which the unsent form is kept on the phone. */
  keptAs: string;
  onClose: () => void;
}

interface RoundProps extends Props {
  another: boolean;
  onAnother: (another: boolean) => void;
  onListed: (values: LotValues) => void;
}

function OneLot({ initial, keptAs, another, onAnother, onListed, onClose }: RoundProps) {
  const { t } = useTranslation();
  const list = useListLot();
  const form = useForm<LotValues>({
    initial,
    rules: lotRules,
    check: (values) => ({ qty_available: quantityProblem(values) }),
    draft: keptAs,
    onSubmit: async (values, intent): Promise<void> => {
      const id = values.id || newLotId();
      const status = intent === 'draft' ? 'draft' : 'live';
      form.set('id', id);
      try {
        const lot = reference(
          'lot',
          (await list.send({ body: { ...detailsOf(values), id, status } })).number,
        );
        announce(t(status === 'live' ? 'lots.form.published' : 'lots.form.drafted', { lot }));
        // Forgets the kept form first, or the next lot's would bring it back.
        form.reset();
        onListed(values);
      } catch (error) {
        // The supplier is now told of the first lot, so a further try is meant as a second.
        if (refusalOf(error).code === 'lot_already_listed') form.set('id', '');
        throw error;
      }
    },
  });
  return (
    <FormSheet
      screen
      title={t('lots.form.new')}
      form={form}
      submitLabel={t('lots.form.publish')}
      above={<Checkbox label={t('lots.form.another')} value={another} onChange={onAnother} />}
      secondary={
        <SubmitButton
          look="outline"
          label={t('lots.form.saveDraft')}
          disabled={form.busy}
          onPress={() => form.submit('draft')}
        />
      }
      onClose={onClose}
    >
      <LotFields form={form} />
      {form.values !== initial && (
        <Button small look="quiet" label={t('lots.form.startAfresh')} onPress={form.reset} />
      )}
    </FormSheet>
  );
}

/** Lists one lot, or one after another, each starting from the last. */
export function NewLotForm({ initial, ...props }: Props) {
  const [another, setAnother] = useState(false);
  const [round, setRound] = useState({ number: 1, initial });
  return (
    <OneLot
      {...props}
      key={round.number}
      initial={round.initial}
      another={another}
      onAnother={setAnother}
      onListed={(values) =>
        another ? setRound({ number: round.number + 1, initial: nextAfter(values) }) : props.onClose()
      }
    />
  );
}
