import type { NoticeTarget } from '@agri/core/rules/notifications';
import { useTranslation } from 'react-i18next';
import type { InboxNotice } from '@/api/notifications';
import { useFormats } from '@/hooks/useFormats';
import { Card, Chip, Hint, IconDisc, type IconName, Row, Stack, Text } from '../common';

const ICONS: Record<NoticeTarget, IconName> = {
  order: 'cube-outline',
  lot: 'layers-outline',
  requirement: 'megaphone-outline',
  receivable: 'cash-outline',
  loan: 'calendar-outline',
  finance: 'wallet-outline',
  score: 'speedometer-outline',
  business: 'shield-checkmark-outline',
  support: 'chatbubbles-outline',
  documents: 'document-text-outline',
};

export function InboxRow({ notice, onPress }: { notice: InboxNotice; onPress: () => void }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const unread = !notice.read_at;
  return (
    <Card look={unread ? 'amber' : 'plain'} onPress={onPress}>
      <Row gap="md" align="flex-start">
        <IconDisc name={ICONS[notice.opens]} tone={unread ? 'success' : 'neutral'} />
        <Stack gap="xs" grow>
          <Text bold={unread}>{notice.text}</Text>
          <Row spread>
            <Hint>{formats.moment(notice.created_at)}</Hint>
            {unread && <Chip dot tone="waiting" label={t('inbox.unread')} />}
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}
