import type { DeskLoan } from '@agri/core/contract/credit-desk';
import { reasonRule } from '@agri/core/rules/fields';
import { useTranslation } from 'react-i18next';
import { useAddNote } from '@/api/credit-desk';
import { Card, Divider, Hint, Row, Section, Stack, SubmitButton, Text } from '@/components/common';
import { FormMessage, TextField, useForm } from '@/components/forms';

export function Notes({ loan }: { loan: DeskLoan }) {
  const { t } = useTranslation();
  const addNote = useAddNote();
  const form = useForm({
    initial: { text: '' },
    rules: { text: reasonRule },
    onSubmit: async (body) => {
      await addNote.send({ params: { id: loan.id }, body });
      form.reset();
    },
  });
  return (
    <Section title={t('creditDesk.notes.title')}>
      <Card look="plain">
        <TextField multiline label={t('creditDesk.notes.label')} {...form.field('text')} />
        <FormMessage form={form} />
        <Row>
          <SubmitButton
            small
            look="outline"
            label={t('creditDesk.notes.add')}
            busy={form.busy}
            onPress={form.submit}
          />
        </Row>
        {!loan.notes.length && <Hint>{t('creditDesk.notes.none')}</Hint>}
        {loan.notes.map(({ id, title, text, author, created_at }) => (
          <Stack key={id} gap="xs">
            <Divider />
            <Text selectable>{text}</Text>
            <Hint>{t('creditDesk.notes.by', { title, author, at: created_at })}</Hint>
          </Stack>
        ))}
      </Card>
    </Section>
  );
}
