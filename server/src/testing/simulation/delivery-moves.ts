import { after, DAY } from '@agri/core/rules/dates';
import { toDecimal } from '@agri/core/rules/decimal';
import { type Move, near, onRow, reason, staffDecision, type World } from './world';

const unbooked =
  'qty - (select coalesce(sum(qty), 0) from shipments where order_id = orders.id and called_off_at is null)';
const toBook = `(select *, ${unbooked} as unbooked from orders) orders`;
const lorries = `(select shipments.*, buyer_id, supplier_id from shipments join orders on orders.id = order_id
  where called_off_at is null) lorries`;
const underWay = "status in ('paid', 'dispatched') and closed_at is null";

const partyOrStaff = ({ chance, stage, as }: World, party: string) =>
  chance.percent(20) ? stage.staff : as(party);
const weighed = (world: World, qty: number) =>
  world.chance.percent(50) ? toDecimal(qty) : near(world, qty, 96, 101);

export const deliveryMoves: Move[] = [
  onRow(12, 'POST /orders/:id/shipments', [toBook, `${underWay} and unbooked > 0`], (order, world) => ({
    by: world.stage.staff,
    body: {
      vehicle_no: `MH24AU${world.chance.between(1000, 9999)}`,
      transporter: 'Godavari Roadlines',
      qty: world.chance.percent(60) ? toDecimal(order.unbooked) : near(world, order.qty, 30, 70),
      eta: after(world.stage.clock.now(), DAY).toISOString(),
    },
  })),
  onRow(1, 'DELETE /shipments/:id', [lorries, 'dispatched_at is null'], (_lorry, { stage }) => ({
    by: stage.staff,
  })),
  onRow(14, 'POST /shipments/:id/dispatch', [lorries, 'dispatched_at is null'], (lorry, world) => ({
    by: partyOrStaff(world, lorry.supplier_id),
    body: { loaded_qty: weighed(world, lorry.qty) },
  })),
  onRow(
    14,
    'POST /shipments/:id/deliver',
    [lorries, 'dispatched_at is not null and delivered_at is null'],
    (lorry, world) => ({
      by: partyOrStaff(world, lorry.buyer_id),
      body: { received_qty: weighed(world, lorry.loaded_qty ?? lorry.qty) },
    }),
  ),
  onRow(
    4,
    'POST /ops/orders/:id/weights',
    ['orders', 'id in (select order_id from weight_settlements where settled_at is null)'],
    async (order, world) => {
      const lorry = await world.pick(lorries, `order_id = '${order.id}'`);
      const shipments = lorry && [
        { id: lorry.id, loaded_qty: weighed(world, lorry.qty), received_qty: weighed(world, lorry.qty) },
      ];
      return { by: world.stage.staff, body: { note: reason, shipments } };
    },
  ),
  onRow(
    12,
    'POST /ops/orders/:id/close-short',
    [
      'orders',
      `${underWay} and promised_date < :today - 2 and id in (select order_id from shipments where delivered_at is not null)`,
    ],
    staffDecision,
  ),
  onRow(1, 'POST /orders/:id/dispute', ['orders', underWay], staffDecision),
  onRow(4, 'POST /orders/:id/accept-quality', ['orders', "status = 'delivered'"], (order, { as }) => ({
    by: as(order.buyer_id),
  })),
  onRow(4, 'POST /orders/:id/dispute', ['orders', "status = 'delivered'"], (order, { as }) => ({
    by: as(order.buyer_id),
    body: { reason },
  })),
  onRow(
    6,
    'POST /ops/orders/:id/resolution',
    ['orders', "status = 'disputed' and closed_at is null"],
    (order, world) => {
      const borne_by = world.chance.oneOf(['supplier', 'supplier', 'platform']);
      const ruling = world.chance.oneOf([
        { outcome: 'refused' },
        { outcome: 'allowance', borne_by, allowance: near(world, order.buyer_price, 1, 105) },
        { outcome: 'part_rejected', borne_by, rejected_qty: near(world, order.qty, 1, 105) },
        { outcome: 'fully_rejected', borne_by },
      ]);
      return { by: world.stage.staff, body: { ...ruling, note: reason } };
    },
  ),
];
