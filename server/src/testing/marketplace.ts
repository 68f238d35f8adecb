import { addDays } from '@agri/core/rules/dates';
import { eq } from 'drizzle-orm';
import { only } from '../base/rows';
import { businesses } from '../base/tables/accounts';
import { loanReviews } from '../base/tables/underwriting';
import { openBusiness } from '../demo/steps/accounts';
import { orderOnCredit, repay } from '../demo/steps/credit';
import { assignLorry, completedOrder, deliveredOrder, dispatchLorry } from '../demo/steps/delivery';
import { uploadPaper, uploadPhoto } from '../demo/steps/files';
import { listLot, proveLot } from '../demo/steps/lots';
import { confirmTransfer } from '../demo/steps/payouts';
import { confirmedOrder, paidOrder } from '../demo/steps/trade';
import { applyForCredit, grantCredit } from '../demo/steps/underwriting';
import { lendALakh } from './borrowers';
import { openStage, type TestStage } from './stage';

/** Figures that appear nowhere by chance, so that a search for one finds a leak. */
export const PRICES = { supplier: '5813.57', buyer: '6127.31', rival: '5777.19' };

async function party(stage: TestStage, bank_account: string, bank_ifsc: string) {
  const client = await openBusiness(stage, { bank_account, bank_ifsc });
  const row = only(await stage.db.select().from(businesses).where(eq(businesses.id, client.id)));
  return { ...client, row, bank_account, photo: await uploadPhoto(client) };
}

/** A business that borrowed, repaid and left, which puts its agreement in the archive. */
async function archivedPaper(stage: TestStage) {
  const leaver = await openBusiness(stage);
  const loan = await lendALakh(stage, leaver);
  await loan.settlePayout('captured');
  const { transfer_id } = await repay(leaver, loan);
  if (transfer_id) await confirmTransfer(stage, leaver, transfer_id);
  await leaver.call('POST /deletion-requests', { body: { confirm: 'DELETE' } });
  await stage.advance(7 * 24);
  return only((await stage.staff.call('GET /ops/archive')).items);
}

/** A buyer and a supplier with one record of every kind between them, each waiting for its next step. */
export async function openMarketplace() {
  const stage = await openStage({ bankTransfers: true });
  const { staff } = stage;
  const archived = await archivedPaper(stage);
  const buyer = await party(stage, '731942058866', 'ZZZZ0000071');
  const supplier = await party(stage, '649201738855', 'ZZZZ0000072');
  const rival = await party(stage, '518830274644', 'ZZZZ0000073');

  const lot = await listLot(supplier, {
    commodity_id: 'soybean',
    qty_available: '900',
    ask_price: PRICES.supplier,
  });
  await proveLot(stage, supplier, lot);
  const draft = await listLot(supplier, { status: 'draft' });
  const proof = await supplier.call('POST /lots/:id/proofs', {
    params: { id: lot.id },
    body: { type: 'photo', file_path: supplier.photo },
  });
  const deal = { buyer, supplier, lot, buyer_price: PRICES.buyer };

  await grantCredit(stage, buyer, '500000');
  const { order: onCredit, draw } = await orderOnCredit(stage, deal);
  const lorry = await assignLorry(stage, onCredit, '20');
  const lorryOnRoad = await assignLorry(stage, onCredit, '20');
  await dispatchLorry(supplier, lorryOnRoad);
  const paid = await paidOrder(stage, deal);
  const cover = await buyer.call('POST /orders/:id/insurance', {
    params: { id: paid.id },
    body: { kind: 'goods' },
  });
  const completed = await completedOrder(stage, deal);
  const delivered = await deliveredOrder(stage, deal);
  const disputed = await deliveredOrder(stage, deal);
  await buyer.call('POST /orders/:id/dispute', {
    params: { id: disputed.id },
    body: { reason: 'The lot is damp.', photos: [buyer.photo] },
  });
  const confirmed = await confirmedOrder(stage, deal);
  const quoted = await buyer.call('POST /orders', { body: { lot_id: lot.id, qty: '20' } });
  const offered = await buyer.call('POST /orders', {
    body: { lot_id: lot.id, qty: '30', offer_price: '5600' },
  });

  const [window_start, window_end] = [addDays(stage.today(), 5), addDays(stage.today(), 20)];
  const requirement = await buyer.call('POST /requirements', {
    body: { commodity_id: 'chana', grade: 'A', qty: '100', window_start, window_end },
  });
  const bid = { requirement_id: requirement.id, qty: '40' };
  const quote = await supplier.call('POST /quotes', { body: { ...bid, supplier_price: PRICES.supplier } });
  await rival.call('POST /quotes', { body: { ...bid, supplier_price: PRICES.rival } });
  await staff.call('POST /ops/quotes/:id/price', {
    params: { id: quote.id },
    body: { buyer_price: PRICES.buyer },
  });

  const repayment = await repay(buyer, draw, '2000');
  await confirmTransfer(stage, buyer, repayment.transfer_id ?? '');
  const { transfer_id } = await repay(buyer, draw, '1000');
  await lendALakh(stage, rival);
  const applicant = await openBusiness(stage);
  await applicant.call('POST /business/bank-change/code');
  const unverified = await openBusiness(stage, { verified: false });
  const statement = await buyer.upload('Date,Narration,Amount\n01/01/2027,Opening,100', 'statement.csv');
  const review = { amount: 50_000_00, months: 6, status: 'waiting', created_at: stage.clock.now() } as const;

  const records = {
    archived,
    repayment,
    waybill: await staff.call('POST /ops/shipments/:id/e-waybill', {
      params: { id: lorryOnRoad.id },
      body: { distance_km: '120' },
    }),
    eInvoice: only((await buyer.call('POST /orders/:id/e-invoices', { params: { id: completed.id } })).items),
    lot,
    draft,
    proof,
    draw,
    onCredit,
    lorry,
    lorryOnRoad,
    paid,
    cover,
    completed,
    delivered,
    disputed,
    confirmed,
    quoted,
    offered,
    requirement,
    quote,
    applicant,
    transfer: { id: transfer_id ?? '' },
    statement: { id: statement },
    receivable: only((await supplier.call('GET /receivables', { query: { order_id: completed.id } })).items),
    line: only((await staff.call('GET /ops/credit-lines')).items),
    application: await applyForCredit(stage, applicant, '200000'),
    // Only a business in the lowest band is sent for review, and that takes months of history.
    review: only(
      await stage.db
        .insert(loanReviews)
        .values({ ...review, business_id: applicant.id })
        .returning(),
    ),
    bankFile: await staff.call('POST /ops/bank-files'),
    bankChange: await applicant.call('POST /business/bank-change', {
      body: {
        bank_ifsc: 'ZZZZ0000074',
        bank_account: '407719263533',
        code: stage.sms.lastCode(applicant.phone) ?? '',
        documents: [await uploadPaper(applicant, 'Cancelled cheque')],
      },
    }),
    ticket: await buyer.call('POST /tickets', {
      body: { subject: 'Where is my lorry?', order_id: onCredit.id },
    }),
    colleague: await staff.call('POST /ops/staff', { body: { phone: '+919000000090', scopes: ['ops'] } }),
  };
  return { stage, buyer, supplier, rival, unverified, records };
}

export type Marketplace = Awaited<ReturnType<typeof openMarketplace>>;
