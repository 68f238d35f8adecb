import { eq } from 'drizzle-orm';
import { type LedgerAccount, ledgerLines } from '../base/tables/ledger';
import { openBusiness } from '../demo/steps/accounts';
import { balanceOf } from '../features/ledger/balance';
import { openStage } from './stage';

/**
 * A stage with a deal in round figures: 100 quintals at ₹5,000, ₹60 freight and 5% GST.
 * The buyer pays ₹5,31,300, and the supplier, at ₹4,850, is owed ₹5,09,250.
 */
export async function openSoybeanTrade(options?: Parameters<typeof openStage>[0]) {
  const stage = await openStage(options);
  const buyer = await openBusiness(stage);
  const supplier = await openBusiness(stage);
  const at = ({ id }: { id: string }) => ({ params: { id } });
  return {
    stage,
    buyer,
    supplier,
    deal: { buyer, supplier, commodity_id: 'soybean', qty: '100', price: '4850' },
    at,
    seenBy: (reader: typeof stage.staff, order: { id: string }) =>
      reader.call('GET /orders/:id/delivery', at(order)),
    receivableOf: async ({ id }: { id: string }) =>
      (await supplier.call('GET /receivables', { query: { order_id: id } })).items[0],
    /** In paise, debits less credits. */
    booked: ({ id }: { id: string }, account: LedgerAccount) =>
      balanceOf(stage, account, eq(ledgerLines.subject_id, id)),
  };
}
