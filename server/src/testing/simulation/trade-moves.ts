import { addDays } from '@agri/core/rules/dates';
import { toDecimal } from '@agri/core/rules/decimal';
import { DRAW_TENORS } from '@agri/core/rules/loans/terms';
import { type Move, near, onRow, reason, staffDecision, type World } from './world';

// Exempt, and taxed.
const COMMODITIES = ['chana', 'turmeric'];

const quintals = ({ chance }: World, most: number) => toDecimal(chance.between(9_50, most * 100));
const price = ({ chance }: World) => toDecimal(chance.between(2000_00, 7000_00));

const liveLot = ['lots', 'on_market'] as const;
const openQuote = "status in ('submitted', 'priced')";
const quoteOnRequirement = ['quotes', `${openQuote} and requirement_id is not null`] as const;
const offerBy = (side: string) =>
  ['orders', `quote_id in (select id from quotes where ${openQuote} and proposed_by = '${side}')`] as const;

const lotMoves: Move[] = [
  [
    2.5,
    async (world) => ({
      by: await world.trader('supplier'),
      call: 'POST /lots',
      body: {
        commodity_id: world.chance.oneOf(COMMODITIES),
        grade: 'A',
        qty_available: quintals(world, 150),
        ask_price: price(world),
      },
    }),
  ],
  onRow(1, 'PATCH /lots/:id', ['lots'], (lot, world) => ({
    by: world.as(lot.supplier_id),
    body: world.chance.oneOf([
      { ask_price: price(world) },
      { qty_available: quintals(world, 150), version: lot.version - world.chance.between(0, 1) },
    ]),
  })),
  onRow(0.3, 'DELETE /lots/:id', liveLot, (lot, { as }) => ({ by: as(lot.supplier_id) })),
];

const orderMoves: Move[] = [
  onRow(10, 'POST /orders', liveLot, async (lot, world) => ({
    by: await world.trader('buyer', lot.supplier_id),
    body: {
      lot_id: lot.id,
      qty: world.chance.percent(15) ? toDecimal(lot.qty_available) : quintals(world, 30),
      offer_price: world.chance.percent(30) ? near(world, lot.buyer_price, 90, 99) : undefined,
    },
  })),
  onRow(1, 'POST /orders/:id/offer', offerBy('supplier'), (order, world) => ({
    by: world.as(order.buyer_id),
    body: { offer_price: near(world, order.buyer_price, 95, 100) },
  })),
  onRow(4, 'POST /orders/:id/offer/accept', offerBy('buyer'), (order, { as }) => ({
    by: as(order.supplier_id),
  })),
  onRow(1, 'POST /orders/:id/offer/decline', offerBy('buyer'), (order, { as }) => ({
    by: as(order.supplier_id),
  })),
  onRow(3, 'POST /orders/:id/offer/counter', offerBy('buyer'), (order, world) => ({
    by: world.as(order.supplier_id),
    body: { supplier_price: near(world, order.supplier_price, 100, 104) },
  })),
  onRow(12, 'POST /orders/:id/confirm', offerBy('supplier'), (order, { as }) => ({ by: as(order.buyer_id) })),
  onRow(1.5, 'POST /orders/:id/cancel', ['orders', "status in ('quoted', 'confirmed')"], (order, world) => ({
    by: world.chance.oneOf([world.as(order.buyer_id), world.as(order.supplier_id), world.stage.staff]),
    body: { reason },
  })),
  onRow(14, 'POST /orders/:id/payments', ['orders', "status = 'confirmed'"], (order, { as, chance }) => ({
    by: as(order.buyer_id),
    body: chance.percent(50)
      ? { method: 'gateway' }
      : { method: 'working_capital', tenor_days: chance.oneOf(DRAW_TENORS), accept_terms: true },
  })),
  onRow(
    2,
    'POST /ops/businesses/:id/resume-ordering',
    ['businesses', 'id in (select buyer_id from ordering_strikes where pauses and cleared_at is null)'],
    staffDecision,
  ),
];

const requirementMoves: Move[] = [
  [
    1,
    async (world) => ({
      by: await world.trader('buyer'),
      call: 'POST /requirements',
      body: {
        commodity_id: 'chana',
        grade: 'A',
        qty: quintals(world, 100),
        window_start: world.stage.today(),
        window_end: addDays(world.stage.today(), world.chance.between(1, 30)),
      },
    }),
  ],
  onRow(
    1,
    'DELETE /requirements/:id',
    ['requirements', "status = 'open' and qty_filled > 0"],
    (row, { as }) => ({
      by: as(row.buyer_id),
    }),
  ),
  onRow(4, 'POST /quotes', ['requirements', "status = 'open'"], async (requirement, world) => {
    const lot = world.chance.percent(40)
      ? await world.pick('lots', "on_market and commodity_id = 'chana'")
      : undefined;
    return {
      by: lot ? world.as(lot.supplier_id) : await world.trader('supplier', requirement.buyer_id),
      body: {
        requirement_id: requirement.id,
        lot_id: lot?.id,
        qty: quintals(world, 40),
        supplier_price: price(world),
      },
    };
  }),
  onRow(4, 'POST /ops/quotes/:id/price', ['quotes', openQuote], (quote, world) => ({
    by: world.stage.staff,
    body: { buyer_price: near(world, quote.supplier_price, 99, 113) },
  })),
  onRow(6, 'POST /quotes/:id/accept', quoteOnRequirement, (quote, world) => ({
    by: world.as(quote.buyer_id),
    body: { qty: world.chance.percent(30) ? near(world, quote.qty, 50, 105) : undefined },
  })),
  onRow(1, 'DELETE /quotes/:id', ['quotes', openQuote], (quote, { as }) => ({ by: as(quote.supplier_id) })),
  onRow(1, 'POST /quotes/:id/decline', quoteOnRequirement, (quote, { as }) => ({ by: as(quote.buyer_id) })),
];

export const tradeMoves = [...lotMoves, ...orderMoves, ...requirementMoves];
