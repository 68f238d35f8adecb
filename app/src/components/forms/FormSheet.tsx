import { reasonRule } from '@agri/core/rules/fields';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, SubmitButton } from '../common/Button';
import { Row } from '../common/Layout';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { TextField } from './TextField';
import { useForm } from './useForm';

/** What is wrong with a form as a whole. It goes just above the submit button. */
export function FormMessage({ form }: { form: { message?: string } }) {
  return !!form.message && <Notice tone="error" text={form.message} />;
}

interface Props {
  title: string;
  form: { submit: () => void; busy: boolean; unsaved: boolean; message?: string };
  submitLabel: string;
  onClose: () => void;
  /** A second button, at the left of the main one. */
  secondary?: ReactNode;
  /** Stays in view above the buttons. */
  above?: ReactNode;
  danger?: boolean;
  blocked?: string | null;
  screen?: boolean;
  children: ReactNode;
}

/** A form in a sheet. It asks before it throws typing away. */
export function FormSheet({
  title,
  form,
  submitLabel,
  onClose,
  secondary,
  above,
  danger,
  blocked,
  screen,
  children,
}: Props) {
  const { t } = useTranslation();
  const [leaving, setLeaving] = useState(false);
  const stay = () => setLeaving(false);
  const footer = leaving ? (
    <>
      <Notice text={t('common.discardQuestion')} />
      <Row>
        <Button look="danger" label={t('common.discard')} onPress={onClose} />
        <Button grow label={t('common.keepEditing')} onPress={stay} />
      </Row>
    </>
  ) : (
    <>
      <FormMessage form={form} />
      {above}
      <Row align="flex-start">
        {secondary}
        <SubmitButton
          grow
          look={danger ? 'danger' : 'filled'}
          label={submitLabel}
          busy={form.busy}
          blocked={blocked}
          onPress={form.submit}
        />
      </Row>
    </>
  );
  return (
    <Sheet
      title={title}
      screen={screen}
      footer={footer}
      onClose={form.unsaved ? () => setLeaving(true) : onClose}
    >
      {children}
    </Sheet>
  );
}

interface ConfirmProps {
  title: string;
  text?: string;
  /** Names the amount, if money moves. */
  confirmLabel: string;
  /** The label of a reason that must be given. */
  reasonLabel?: string;
  danger?: boolean;
  /** The sheet closes when this resolves, and shows a `Refusal` that it throws. */
  onConfirm: (reason: string) => unknown;
  onClose: () => void;
  children?: ReactNode;
}

/** Asks before anything that moves money or cannot be undone. */
export function ConfirmSheet({
  title,
  text,
  confirmLabel,
  reasonLabel,
  danger,
  onConfirm,
  onClose,
  children,
}: ConfirmProps) {
  const { t } = useTranslation();
  const form = useForm({
    initial: { reason: '' },
    rules: reasonLabel ? { reason: reasonRule } : {},
    onSubmit: async ({ reason }) => {
      await onConfirm(reason);
      onClose();
    },
  });
  const footer = (
    <>
      <FormMessage form={form} />
      <SubmitButton
        look={danger ? 'danger' : 'filled'}
        label={confirmLabel}
        busy={form.busy}
        onPress={form.submit}
      />
      <Button look="quiet" small label={t('common.notNow')} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      {!!text && <Text ink="secondary">{text}</Text>}
      {children}
      {!!reasonLabel && <TextField label={reasonLabel} multiline {...form.field('reason')} />}
    </Sheet>
  );
}
