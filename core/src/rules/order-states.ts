export const ORDER_STATUSES = [
  'quoted',
  'confirmed',
  'paid',
  'dispatched',
  'delivered',
  'quality_accepted',
  'disputed',
  'cancelled',
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

/** `system` is a deadline passing or a payment settling. */
export type Mover = 'buyer' | 'supplier' | 'staff' | 'system';

/** Every move that an order can make, and who can make it. */
export const ORDER_MOVES: Record<OrderStatus, Partial<Record<OrderStatus, readonly Mover[]>>> = {
  quoted: { confirmed: ['buyer'], cancelled: ['buyer', 'supplier', 'staff', 'system'] },
  confirmed: { paid: ['buyer', 'system'], cancelled: ['buyer', 'supplier', 'staff', 'system'] },
  paid: { dispatched: ['supplier', 'staff'], disputed: ['staff'] },
  dispatched: { delivered: ['buyer', 'staff'], disputed: ['staff'] },
  delivered: { quality_accepted: ['buyer', 'system'], disputed: ['buyer'] },
  disputed: { quality_accepted: ['staff'] },
  quality_accepted: {},
  cancelled: {},
};

export function canMove(from: OrderStatus, to: OrderStatus, mover: Mover): boolean {
  return ORDER_MOVES[from][to]?.includes(mover) ?? false;
}
