import { openBusiness } from '../demo/steps/accounts';
import { deliverOrder } from '../demo/steps/delivery';
import { confirmTransfer } from '../demo/steps/payouts';
import { confirmedOrder } from '../demo/steps/trade';
import { openStage } from './stage';

/** A supplier whose every sale is 40 quintals of wheat, worth ₹1,00,000 to it, at a margin of 5% unless told. */
export async function openWheatSale(options = {}) {
  const stage = await openStage(options);
  const buyer = await openBusiness(stage);
  const supplier = await openBusiness(stage, { legal_name: '=1+1 Growers', bank_account: '000123456789' });

  const confirmed = (terms = {}) =>
    confirmedOrder(stage, {
      buyer,
      supplier,
      commodity_id: 'wheat',
      qty: '40',
      price: '2500',
      buyer_price: '2631.58',
      ...terms,
    });
  const pay = (order) =>
    buyer.call('POST /orders/:id/payments', { params: { id: order.id }, body: { method: 'gateway' } });

  async function sell(terms = {}) {
    const order = await confirmed(terms);
    const payment = await pay(order);
    if (payment.status === 'created') await confirmTransfer(stage, buyer, payment.transfer_id);
    await deliverOrder(stage, { buyer, supplier }, order);
    const [{ id }] = (await supplier.call('GET /receivables', { query: { order_id: order.id } })).items;
    const params = { id: order.id };
    return {
      id,
      order,
      read: () => supplier.call('GET /receivables/:id', { params: { id } }),
      takeEarly: (body = {}, user = supplier) =>
        user.attempt('POST /early-payment-requests', { body: { receivable_id: id, ...body } }),
      accept: () => buyer.call('POST /orders/:id/accept-quality', { params }),
      dispute: () =>
        buyer.call('POST /orders/:id/dispute', { params, body: { reason: 'The wheat is damp.' } }),
      allow: (allowance) =>
        stage.staff.call('POST /ops/orders/:id/resolution', {
          params,
          body: { outcome: 'allowance', allowance, borne_by: 'supplier', note: 'As the lab found.' },
        }),
    };
  }

  const atDesk = async (name) =>
    (await stage.staff.call('GET /ops/transfers', { query: { stage: name } })).items;
  return { stage, buyer, supplier, confirmed, pay, sell, atDesk };
}
