import { messageRule } from '@agri/core/rules/support';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '@/hooks/useOnline';
import { IconButton, InputBox, Stack, StickyBar } from '../common';
import { FormMessage, useForm } from '../forms';

export function Composer({
  onSend,
  above,
}: {
  onSend: (text: string) => Promise<unknown>;
  above?: ReactNode;
}) {
  const { t } = useTranslation();
  const online = useOnline();
  const form = useForm({
    initial: { text: '' },
    rules: { text: messageRule },
    onSubmit: async ({ text }) => {
      await onSend(text);
      form.reset();
    },
  });
  const ready = online && form.valid && !form.busy;
  return (
    <StickyBar
      above={
        <>
          {above}
          <FormMessage form={form} />
        </>
      }
    >
      <Stack grow>
        <InputBox
          aria-label={t('support.message')}
          placeholder={t('support.message')}
          maxLength={1000}
          enterKeyHint="send"
          submitBehavior="submit"
          value={form.values.text}
          onChangeText={(text) => form.set('text', text)}
          onSubmitEditing={() => ready && form.submit()}
        />
      </Stack>
      <IconButton
        outlined
        icon="send"
        ink="action"
        label={t('common.send')}
        disabled={!ready}
        onPress={() => form.submit()}
      />
    </StickyBar>
  );
}
