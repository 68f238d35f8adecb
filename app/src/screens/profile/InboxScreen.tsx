import { useTranslation } from 'react-i18next';
import { useHome } from '@/api/home';
import { useInbox, useMarkRead } from '@/api/notifications';
import { Page, PagedList, Stack, SubmitButton } from '@/components/common';
import { InboxRow } from '@/components/profile/InboxRow';
import { useOpenNotice } from '@/components/profile/useOpenNotice';

export default function InboxScreen() {
  const { t } = useTranslation();
  const open = useOpenNotice();
  const markRead = useMarkRead();
  const anyUnread = !!useHome().data?.unread_notifications;
  return (
    <Page title={t('shell.inbox')}>
      <PagedList
        query={useInbox()}
        header={
          anyUnread && (
            <Stack align="flex-end">
              <SubmitButton
                small
                look="quiet"
                icon="checkmark-done"
                label={t('inbox.markAll')}
                busy={markRead.busy}
                onPress={() => markRead.fire({ body: {} })}
              />
            </Stack>
          )
        }
        renderItem={(notice) => <InboxRow notice={notice} onPress={() => open(notice)} />}
        empty={{ icon: 'notifications-outline', title: t('inbox.empty'), hint: t('inbox.emptyHint') }}
      />
    </Page>
  );
}
