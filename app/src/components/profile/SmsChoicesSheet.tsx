import { SMS_TOPICS, type SmsTopic } from '@agri/core/rules/notifications';
import { useTranslation } from 'react-i18next';
import { useSmsChoices } from '@/api/notifications';
import { useWrite } from '@/api/writes';
import { announce } from '@/context/announcements';
import { TickList } from '../accounts/TickList';
import { Hint, Loaded, Sheet, SubmitButton, Text } from '../common';
import { FormMessage, useForm } from '../forms';

const allBut = (topics: SmsTopic[]) => SMS_TOPICS.filter((topic) => !topics.includes(topic));

function Choices({ muted, onSaved }: { muted: SmsTopic[]; onSaved: () => void }) {
  const { t } = useTranslation();
  const choose = useWrite('PUT /notifications/choices');
  const form = useForm({
    initial: { wanted: allBut(muted) },
    onSubmit: async ({ wanted }) => {
      await choose.send({ body: { muted_topics: allBut(wanted) } });
      announce(t('common.saved'));
      onSaved();
    },
  });
  return (
    <>
      <Text ink="secondary">{t('profile.sms.about')}</Text>
      <TickList
        label={t('profile.sms.hint')}
        options={SMS_TOPICS.map((value) => ({ value, label: t(`profile.sms.topics.${value}`) }))}
        {...form.field('wanted')}
      />
      <Hint>{t('profile.sms.always')}</Hint>
      <FormMessage form={form} />
      <SubmitButton label={t('common.save')} busy={form.busy} onPress={form.submit} />
    </>
  );
}

export function SmsChoicesSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('profile.sms.title')} onClose={onClose}>
      <Loaded query={useSmsChoices()}>
        {({ muted_topics }) => <Choices key={muted_topics.join()} muted={muted_topics} onSaved={onClose} />}
      </Loaded>
    </Sheet>
  );
}
