import type { ReactNode } from 'react';
import { Card, Hint, Icon, Row, Stack, Text } from '@/components/common';

interface Props {
  picture: ReactNode;
  title: string;
  hint: string;
  onPress: () => void;
}

export function LinkCard({ picture, title, hint, onPress }: Props) {
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        {picture}
        <Stack gap="none" grow>
          <Text bold>{title}</Text>
          <Hint>{hint}</Hint>
        </Stack>
        <Icon name="chevron-forward" size={18} ink="secondary" />
      </Row>
    </Card>
  );
}
