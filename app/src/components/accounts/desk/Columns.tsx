import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Stack } from '../../common';

/** Side by side where there is room, else one above the other. */
export function Columns({ left, right }: { left: ReactNode; right: ReactNode }) {
  return (
    <Row wrap gap="lg" align="flex-start">
      <Stack style={styles.column}>{left}</Stack>
      <Stack style={styles.column}>{right}</Stack>
    </Row>
  );
}

const styles = StyleSheet.create({ column: { flexGrow: 1, flexShrink: 1, flexBasis: 300 } });
