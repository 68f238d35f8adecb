import { type Move, onRow, staffDecision } from './world';

const idle = `not exists (select from orders where businesses.id in (buyer_id, supplier_id) and closed_at is null)`;

export const accountMoves: Move[] = [
  onRow(0.3, 'POST /ops/businesses/:id/suspend', ['businesses', "status = 'verified'"], staffDecision),
  onRow(12, 'POST /ops/businesses/:id/reinstate', ['businesses', "status = 'suspended'"], staffDecision),
  onRow(
    3,
    'POST /ops/businesses/:id/release-payouts',
    ['businesses', 'payouts_held_at is not null'],
    staffDecision,
  ),
  onRow(0.4, 'POST /deletion-requests', ['businesses', idle], ({ id }, { as }) => ({
    by: as(id),
    body: { confirm: 'DELETE' },
  })),
  onRow(
    0.3,
    'DELETE /deletion-requests',
    ['businesses', 'deletion_requested_at is not null'],
    ({ id }, { as }) => ({ by: as(id) }),
  ),
];
