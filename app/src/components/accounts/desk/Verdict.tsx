import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { announce } from '@/context/announcements';
import { SubmitButton } from '../../common';
import { ConfirmSheet } from '../../forms';
import { useDesk } from '../../ops';

interface Choice {
  title: string;
  text?: string;
  send: (reason: string) => Promise<unknown>;
}

/** A review's two buttons. Each asks first, and then returns to the queue. */
export function Verdict({ approve, reject }: { approve: Choice & { label: string }; reject: Choice }) {
  const { t } = useTranslation();
  const { close } = useDesk();
  const [asking, setAsking] = useState<'approve' | 'reject' | null>(null);
  const rejecting = asking === 'reject';
  const { title, text, send } = rejecting ? reject : approve;
  return (
    <>
      <SubmitButton look="danger" label={t('common.reject')} onPress={() => setAsking('reject')} />
      <SubmitButton grow label={approve.label} onPress={() => setAsking('approve')} />
      {asking && (
        <ConfirmSheet
          title={title}
          text={text}
          danger={rejecting}
          confirmLabel={rejecting ? t('common.reject') : approve.label}
          reasonLabel={rejecting ? t('accounts.review.shownReason') : undefined}
          onClose={() => setAsking(null)}
          onConfirm={async (reason) => {
            await send(reason);
            announce(t(rejecting ? 'common.statuses.rejected' : 'common.statuses.approved'));
            close();
          }}
        />
      )}
    </>
  );
}
