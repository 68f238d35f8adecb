import { openBusiness } from '../demo/steps/accounts';
import { listLot } from '../demo/steps/lots';
import { openStage } from './stage';

/** A buyer, and a supplier with 200 quintals of chana at ₹5,900, which buyers see at ₹6,083. */
export async function openChanaLot(options = {}, details = {}) {
  const stage = await openStage(options);
  const buyer = await openBusiness(stage);
  const supplier = await openBusiness(stage, { commodity_ids: ['chana'] });
  const lot = await listLot(supplier, details);
  return {
    stage,
    buyer,
    supplier,
    lot,
    request: (body = {}, user = buyer) =>
      user.attempt('POST /orders', { body: { lot_id: lot.id, qty: '50', ...body } }),
    /** Takes a step on an order, such as `confirm`. */
    step: (user, { id }, name, body = {}) =>
      user.attempt(`POST /orders/:id/${name}`, { params: { id }, body }),
    seen: (user, { id }) => user.call('GET /orders/:id', { params: { id } }),
    stock: () => supplier.call('GET /lots/:id', { params: { id: lot.id } }),
  };
}
