import type { Actor } from '../../../base/actor';
import { logEvent } from '../../../base/audit-log';
import type { Context } from '../../../base/context';
import { ensureClear } from '../../../base/refusal';
import { tellBothSides } from '../../trade/orders/tell-side';
import { amendLorry, lockLorry, whyLorryIsNot, wordsFor } from './lorries';
import { presentLorry } from './present-lorry';

export async function callOffLorry(ctx: Context, actor: Actor, id: string) {
  const { order, side, lorry } = await lockLorry(ctx, actor, id);
  ensureClear(whyLorryIsNot(lorry, 'assigned'));
  const calledOff = await amendLorry(ctx, lorry, { called_off_at: ctx.now });
  const params = wordsFor(lorry);
  await logEvent(ctx, actor, { event: 'lorry_called_off', subject_id: order.id, details: params });
  await tellBothSides(ctx, order, { kind: 'lorry_called_off', params });
  return presentLorry(ctx, actor.language, side, calledOff);
}
