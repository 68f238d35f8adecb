import type { Answer } from '@agri/core/contract/index';
import { phoneRule } from '@agri/core/rules/identifiers';
import { useTranslation } from 'react-i18next';
import { callServer } from '@/api/client';
import { Button, Stack, Text } from '../common';
import { FormMessage, TextField, useForm } from '../forms';

export type SentCode = Answer<'POST /auth/request-code'>;

export function PhoneStep({ lastPhone, onSent }: { lastPhone: string; onSent: (sent: SentCode) => void }) {
  const { t } = useTranslation();
  const form = useForm({
    initial: { phone: lastPhone },
    rules: { phone: phoneRule },
    onSubmit: async (body) => onSent(await callServer('POST /auth/request-code', { body })),
  });
  const field = form.field('phone');
  return (
    <>
      <Stack gap="xs">
        <Text role="heading" aria-level={2} bold size="title" align="center">
          {t('auth.phoneTitle')}
        </Text>
        <Text ink="secondary" align="center">
          {t('auth.phoneHint')}
        </Text>
      </Stack>
      <TextField
        {...field}
        label={t('auth.phone')}
        hint={t('auth.abroad')}
        prefix={field.value.trim().startsWith('+') ? undefined : '+91'}
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={() => form.submit()}
      />
      {!field.error && <FormMessage form={form} />}
      <Button
        label={t(form.refusal?.uncertain ? 'common.retry' : 'auth.sendCode')}
        busy={form.busy}
        onPress={form.submit}
      />
    </>
  );
}
