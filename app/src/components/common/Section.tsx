import type { ReactNode } from 'react';
import { Row, Stack } from './Layout';
import { Hint, Text } from './Text';

/** A heading, with a note, link or chip at its right, over its content. */
export function Section({
  title,
  aside,
  children,
}: {
  title: string;
  aside?: ReactNode;
  children?: ReactNode;
}) {
  return (
    <Stack gap="sm">
      <Row spread wrap>
        <Text role="heading" aria-level={2} bold size="lead">
          {title}
        </Text>
        {typeof aside === 'string' ? <Hint align="right">{aside}</Hint> : aside}
      </Row>
      {children}
    </Stack>
  );
}
