import { signInCodeRule } from '@agri/core/rules/identifiers';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { callServer } from '@/api/client';
import { useIsDemo } from '@/api/home';
import { signIn } from '@/api/sign-in';
import { useWrite } from '@/api/writes';
import { announce } from '@/context/announcements';
import { Button, Fact, Link, Row, Stack, Text } from '../common';
import { SentCodeNotice } from '../demo/SentCodeNotice';
import { useForm } from '../forms';
import { FieldError } from '../forms/Field';
import { CodeBoxes } from './CodeBoxes';
import type { SentCode } from './PhoneStep';

/** Counts by the clock, since timers stop while the user is away reading the SMS. */
function useSecondsLeft(seconds: number): number {
  const [left, setLeft] = useState(seconds);
  useEffect(() => {
    const end = Date.now() + seconds * 1000;
    const timer = setInterval(() => setLeft(Math.max(0, Math.round((end - Date.now()) / 1000))), 1000);
    return () => clearInterval(timer);
  }, [seconds]);
  return left;
}

interface Props {
  sent: SentCode;
  onResent: (sent: SentCode) => void;
  onChangePhone: () => void;
}

export function CodeStep({ sent: { phone, resend_in_seconds }, onResent, onChangePhone }: Props) {
  const { t } = useTranslation();
  const demo = useIsDemo();
  const wait = useSecondsLeft(resend_in_seconds);
  const resend = useWrite('POST /auth/request-code', { refresh: false });
  const form = useForm({
    initial: { code: '' },
    rules: { code: signInCodeRule },
    onSubmit: async ({ code }) =>
      signIn((await callServer('POST /auth/verify', { body: { phone, code } })).token),
  });
  const field = form.field('code');
  const error = field.error ?? form.refusal?.message;
  const sendAgain = () =>
    resend.fire({ body: { phone } }, (next) => {
      announce(t('auth.resent'));
      onResent(next);
    });
  return (
    <>
      <Stack gap="xs" align="center">
        <Text role="heading" aria-level={2} bold size="title">
          {t('auth.codeTitle')}
        </Text>
        <Text ink="secondary" align="center">
          {t('auth.sentTo')}
        </Text>
        <Row gap="md">
          <Text bold>{phone.replace(/^\+91(\d{5})/, '+91 $1 ')}</Text>
          <Link label={t('common.change')} onPress={onChangePhone} />
        </Row>
      </Stack>
      <Stack gap="xs">
        <CodeBoxes {...field} error={error} onSubmit={form.submit} />
        <FieldError error={error} />
      </Stack>
      <Button
        label={t(form.refusal?.uncertain ? 'common.retry' : 'auth.verify')}
        busy={form.busy}
        onPress={form.submit}
      />
      <Stack align="center">
        {wait > 0 ? (
          <Fact
            icon="time-outline"
            label={t('auth.resendIn', {
              time: `${Math.floor(wait / 60)}:${String(wait % 60).padStart(2, '0')}`,
            })}
          />
        ) : (
          <Link label={t('auth.resend')} disabled={resend.busy} onPress={sendAgain} />
        )}
      </Stack>
      {demo && <SentCodeNotice phone={phone} onUse={field.onChange} />}
      <Stack align="center">
        <Fact icon="lock-closed-outline" label={t('auth.keepSecret')} />
      </Stack>
    </>
  );
}
