import type { Answer } from '@agri/core/contract/index';
import { Body, Text } from '../common';

export function OwnLot({ lot }: { lot: Extract<Answer<'GET /lots/:id'>, { view: 'owner' }> }) {
  return (
    <Body>
      <Text>{lot.qty_available}</Text>
    </Body>
  );
}
