import type { Role } from '@agri/core/rules/businesses';
import { reference } from '@agri/core/rules/references';
import type { Context } from '../../../base/context';
import type { Order } from '../../../base/tables/trade';
import { type Notice, notify } from '../../notifications/notify';

type News = Pick<Notice, 'kind' | 'params' | 'urgent'>;

export function tellSide(ctx: Context, order: Order, role: Role, news: News): Promise<void> {
  return notify(ctx, order[`${role}_id`], {
    ...news,
    params: { ...news.params, order: reference('order', order.number) },
    opens: 'order',
    subject_id: order.id,
    role,
  });
}

export async function tellBothSides(ctx: Context, order: Order, news: News): Promise<void> {
  await tellSide(ctx, order, 'buyer', news);
  await tellSide(ctx, order, 'supplier', news);
}
