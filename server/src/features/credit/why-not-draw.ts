import type { Context } from '../../base/context';
import { type Obstacle, obstacle } from '../../base/refusal';
import type { Business } from '../../base/tables/accounts';
import type { CreditLine } from '../../base/tables/credit';
import type { Order } from '../../base/tables/trade';
import { borrowingBars } from './borrowing-bars';
import { availableOn } from './lines';

const plain = (...parts: (string | null)[]) =>
  parts
    .join('|')
    .toLowerCase()
    .replace(/[\s,.-]/g, '');

function goesToVerifiedAddress({ location }: Order, buyer: Business): boolean {
  return (
    plain(location.line, location.district, location.state, location.pin) ===
    plain(buyer.address_line, buyer.district, buyer.state, buyer.pin)
  );
}

/** Why nothing at all can be drawn. */
export async function whyLineIsShut(
  ctx: Context,
  buyer: Business,
  line: CreditLine | undefined,
): Promise<Obstacle | null> {
  const [bar] = await borrowingBars(ctx, buyer, 'draw');
  if (bar) return bar;
  if (line?.status !== 'approved') return obstacle('no_credit_line', { context: line?.status });
  return line.frozen_at && obstacle('line_frozen', { reason: line.freeze_reason });
}

export async function whyNotDraw(
  ctx: Context,
  buyer: Business,
  line: CreditLine | undefined,
  order: Order,
): Promise<Obstacle | null> {
  const shut = await whyLineIsShut(ctx, buyer, line);
  if (shut) return shut;
  if (!goesToVerifiedAddress(order, buyer)) return obstacle('draw_address');
  const available = availableOn(line);
  return available < order.total_amount
    ? obstacle('credit_short', { available, needed: order.total_amount })
    : null;
}
