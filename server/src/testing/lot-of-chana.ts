import { openBusiness } from '../demo/steps/accounts';
import { listLot } from '../demo/steps/lots';
import { confirmedOrder } from '../demo/steps/trade';
import { openStage } from './stage';

/** A supplier with one live lot, 200 quintals of chana at ₹5,900, and a buyer. */
export async function openLotOfChana() {
  const stage = await openStage();
  const supplier = await openBusiness(stage);
  const buyer = await openBusiness(stage);
  const lot = await listLot(supplier);
  const params = { id: lot.id };
  return {
    stage,
    supplier,
    buyer,
    lot,
    params,
    seenBy: (user = supplier) => user.call('GET /lots/:id', { params, query: {} }),
    edit: (body: object, user = supplier) => user.attempt('PATCH /lots/:id', { params, body }),
    sell: (qty: string) => confirmedOrder(stage, { buyer, supplier, lot, qty }),
    market: async () => (await buyer.call('GET /lots', { query: {} })).items,
  };
}
