import type { ReactNode } from 'react';
import { useTimeSpan } from '@/hooks/useTimeSpan';
import { Card, Fact, Hint, Row, Stack, Text } from '../common';
import { useDesk } from './useDesk';

interface Props {
  id: string;
  title: string;
  subtitle?: string;
  /** When it began to wait. */
  since?: string | null;
  figure?: string;
  chip?: ReactNode;
}

export function QueueCard({ id, title, subtitle, since, figure, chip }: Props) {
  const desk = useDesk();
  const timeSpan = useTimeSpan();
  return (
    <Card look={desk.id === id ? 'selected' : 'amber'} onPress={() => desk.open(id)}>
      <Stack gap="none">
        <Row>
          <Text bold grow>
            {title}
          </Text>
          {!!since && <Fact icon="time-outline" label={timeSpan(since)} />}
        </Row>
        {!!subtitle && <Hint>{subtitle}</Hint>}
      </Stack>
      {!!(figure || chip) && (
        <Row spread wrap>
          {!!figure && (
            <Text bold size="lead">
              {figure}
            </Text>
          )}
          {chip}
        </Row>
      )}
    </Card>
  );
}
