import { legalNameRule } from '@agri/core/rules/business-details';
import { FLAGS } from '@agri/core/rules/settings';
import { useTranslation } from 'react-i18next';
import type { Settings } from '@/api/settings';
import { useWrite } from '@/api/writes';
import { TickList } from '../accounts/TickList';
import { SubmitButton, Text } from '../common';
import { FormMessage, optional, TextField, useForm } from '../forms';
import { useSaved } from './useSaved';

function FeaturesForm({ flags, lender_name }: Settings) {
  const { t } = useTranslation();
  const save = useWrite('PATCH /ops/settings/features');
  const saved = useSaved();
  const form = useForm({
    initial: { on: FLAGS.filter((flag) => flags[flag]), lender_name: lender_name ?? '' },
    rules: ({ on }) => ({
      lender_name: on.includes('instant_loans') ? legalNameRule : optional(legalNameRule),
    }),
    onSubmit: ({ on, lender_name: lender }) => {
      const switched = Object.fromEntries(FLAGS.map((flag) => [flag, on.includes(flag)]));
      return save.send({ body: { flags: switched, lender_name: lender.trim() || null } }).then(saved);
    },
  });
  return (
    <>
      <Text ink="secondary">{t('settings.features.about')}</Text>
      <TickList
        label={t('settings.sections.features')}
        options={FLAGS.map((value) => ({ value, label: t(`settings.features.names.${value}`) }))}
        {...form.field('on')}
      />
      <TextField
        label={t('settings.features.lender')}
        hint={t('settings.features.lenderHint')}
        {...form.field('lender_name')}
      />
      <FormMessage form={form} />
      <SubmitButton label={t('common.save')} busy={form.busy} onPress={form.submit} />
    </>
  );
}

/** Starts afresh when another administrator has changed them, so that saving cannot undo that unseen. */
export function Features(settings: Settings) {
  return <FeaturesForm key={JSON.stringify([settings.flags, settings.lender_name])} {...settings} />;
}
