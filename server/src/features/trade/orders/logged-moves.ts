import { ORDER_MOVES } from '@agri/core/rules/order-states';
import { and, eq, ne, notInArray, or, sql } from 'drizzle-orm';
import type { Context } from '../../../base/context';
import { users } from '../../../base/tables/accounts';
import { auditLog } from '../../../base/tables/system';
import { orders } from '../../../base/tables/trade';

const ALLOWED = Object.entries(ORDER_MOVES).flatMap(([from, onward]) =>
  Object.entries(onward).flatMap(([to, movers]) => movers.map((mover) => `${from} ${to} ${mover}`)),
);

const from = sql`${auditLog.details} ->> 'from'`;
const to = sql`${auditLog.details} ->> 'to'`;
const mover = sql`${auditLog.details} ->> 'mover'`;
const moveOfOrder = and(eq(auditLog.subject_id, sql`${orders.id}::text`), sql`${mover} is not null`);

/** Orders with a logged move that the table does not allow, or that was made by a business on another's side. */
export function ordersMovedWrongly({ db }: Pick<Context, 'db'>) {
  const party = sql`case ${mover} when 'buyer' then ${orders.buyer_id} when 'supplier' then ${orders.supplier_id} end`;
  return db
    .selectDistinct({ id: orders.id })
    .from(orders)
    .innerJoin(auditLog, moveOfOrder)
    .leftJoin(users, eq(users.id, auditLog.user_id))
    .where(
      or(notInArray(sql`concat_ws(' ', ${from}, ${to}, ${mover})`, ALLOWED), ne(users.business_id, party)),
    );
}

/** Orders whose logged moves do not lead, each from where the last ended, from `quoted` to their status. */
export function ordersOffTheirLog({ db }: Pick<Context, 'db'>) {
  const inTurn = (status: typeof from) =>
    sql`array_remove(array_agg(${status} order by ${auditLog.id}), null)`;
  return db
    .select({ id: orders.id })
    .from(orders)
    .leftJoin(auditLog, moveOfOrder)
    .groupBy(orders.id)
    .having(sql`array_append(${inTurn(from)}, ${orders.status}) <> array_prepend('quoted', ${inTurn(to)})`);
}
