import type { ReactNode } from 'react';
import { Row, Stack } from '../common/Layout';
import { Hint } from '../common/Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** A note or link at the label's right. */
  aside?: ReactNode;
  /** Shares a row equally with other fields. */
  grow?: boolean;
}

export function FieldError({ error }: { error?: string }) {
  return (
    !!error && (
      <Hint role="alert" ink="error">
        {error}
      </Hint>
    )
  );
}

/** A label above any control, and its error or hint below. */
export function Field({ label, hint, error, aside, grow, children }: FieldProps & { children: ReactNode }) {
  return (
    <Stack gap="xs" grow={grow}>
      <Row spread>
        <Hint bold ink="text">
          {label}
        </Hint>
        {typeof aside === 'string' ? <Hint>{aside}</Hint> : aside}
      </Row>
      {children}
      <FieldError error={error} />
      {!error && !!hint && <Hint>{hint}</Hint>}
    </Stack>
  );
}
