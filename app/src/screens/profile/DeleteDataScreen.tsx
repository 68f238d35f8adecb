import { CONFIRMING_WORD, confirmingWordRule } from '@agri/core/rules/privacy';
import { useTranslation } from 'react-i18next';
import { type Deletion, useDeletion, useRequestDeletion, useUndoDeletion } from '@/api/privacy';
import { Body, Loaded, Notice, Page, StickyBar, SubmitButton } from '@/components/common';
import { FormMessage, TextField, useForm } from '@/components/forms';
import { Blocks } from '@/components/privacy/Blocks';
import { Consequences } from '@/components/privacy/Consequences';
import { announce } from '@/context/announcements';

function Asking({ blocks }: Pick<Deletion, 'blocks'>) {
  const { t } = useTranslation();
  const request = useRequestDeletion();
  const form = useForm({
    initial: { confirm: '' },
    rules: { confirm: confirmingWordRule },
    onSubmit: (body) => request.send({ body }),
  });
  const blocked = blocks.length > 0;
  return (
    <>
      <Body>
        <Blocks blocks={blocks} />
        <Consequences />
        {!blocked && (
          <TextField
            code
            label={t('privacy.confirm', { word: CONFIRMING_WORD })}
            {...form.field('confirm')}
          />
        )}
      </Body>
      <StickyBar above={<FormMessage form={form} />}>
        <SubmitButton
          grow
          look="danger"
          label={t('privacy.title')}
          disabled={blocked}
          busy={form.busy}
          onPress={form.submit}
        />
      </StickyBar>
    </>
  );
}

function Waiting({ blocks, due_at }: Pick<Deletion, 'blocks'> & { due_at: string }) {
  const { t } = useTranslation();
  const undo = useUndoDeletion();
  return (
    <>
      <Body>
        <Notice
          title={blocks.length ? t('privacy.pending.held') : t('privacy.pending.title', { due_at })}
          text={t('privacy.pending.text')}
        />
        <Blocks blocks={blocks} />
        <Consequences />
      </Body>
      <StickyBar>
        <SubmitButton
          grow
          label={t('privacy.undo')}
          busy={undo.busy}
          onPress={() => undo.fire({}, () => announce(t('privacy.undone')))}
        />
      </StickyBar>
    </>
  );
}

export default function DeleteDataScreen() {
  const { t } = useTranslation();
  return (
    <Page title={t('privacy.title')}>
      <Loaded query={useDeletion()}>
        {({ request, blocks }) =>
          request ? <Waiting blocks={blocks} due_at={request.due_at} /> : <Asking blocks={blocks} />
        }
      </Loaded>
    </Page>
  );
}
