import { BANK_RULES, MAX_PAPERS } from '@agri/core/rules/business-details';
import { signInCodeRule } from '@agri/core/rules/identifiers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StoredFile } from '@/api/files';
import { useIsDemo } from '@/api/home';
import { useWrite } from '@/api/writes';
import { announce } from '@/context/announcements';
import { useSession } from '@/context/session';
import { AccountFields, checkAccount, NO_ACCOUNT } from '../accounts/AccountFields';
import { Link, Row } from '../common';
import { SentCodeNotice } from '../demo/SentCodeNotice';
import { AttachmentsField, FormSheet, TextField, useForm } from '../forms';

/** The code is sent once the account has been typed, so that its five minutes are not spent looking for the passbook. */
export function BankChangeSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { phone } = useSession().user;
  const demo = useIsDemo();
  const [codesSent, setCodesSent] = useState(0);
  const sendCode = useWrite('POST /business/bank-change/code', { refresh: false });
  const ask = useWrite('POST /business/bank-change');

  const account = useForm({
    initial: { ...NO_ACCOUNT, documents: [] as StoredFile[] },
    rules: BANK_RULES,
    check: checkAccount,
    onSubmit: () => sendCode.send({}).then(() => setCodesSent(1)),
  });
  const confirmation = useForm({
    initial: { code: '' },
    rules: { code: signInCodeRule },
    onSubmit: async ({ code }) => {
      const { bank_ifsc, bank_account, documents } = account.values;
      await ask.send({
        body: { bank_ifsc, bank_account, code, documents: documents.map((file) => file.file_path) },
      });
      onClose();
    },
  });

  const title = t('profile.bank.change');
  if (!codesSent) {
    return (
      <FormSheet title={title} submitLabel={t('auth.sendCode')} form={account} onClose={onClose}>
        <AccountFields field={account.field} />
        <AttachmentsField label={t('profile.bank.paper')} max={MAX_PAPERS} {...account.field('documents')} />
      </FormSheet>
    );
  }

  const code = confirmation.field('code');
  const resend = () =>
    sendCode.fire({}, () => {
      announce(t('auth.resent'));
      setCodesSent(codesSent + 1);
    });
  return (
    <FormSheet
      title={title}
      submitLabel={t('profile.bank.ask')}
      form={{ ...confirmation, unsaved: true }}
      onClose={onClose}
    >
      <TextField
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        label={t('auth.code')}
        hint={t('profile.bank.codeSent', { phone })}
        {...code}
      />
      <Row spread wrap>
        <Link label={t('common.back')} onPress={() => setCodesSent(0)} />
        <Link label={t('auth.resend')} disabled={sendCode.busy} onPress={resend} />
      </Row>
      {demo && <SentCodeNotice key={codesSent} phone={phone} onUse={code.onChange} />}
    </FormSheet>
  );
}
