import { openBusiness } from '../steps/accounts';
import { completedOrder } from '../steps/delivery';
import { applyForCredit } from '../steps/underwriting';
import type { Story } from '../story';

/** A season's buying earns a score, and then an instant loan, which is two instalments in. */
const runningInstantLoan: Story = async function* (stage) {
  const { processor: buyer, kesarvan, marudhara, supplier } = stage.cast;
  const purchases = [
    [200, { supplier: kesarvan, commodity_id: 'soybean', qty: '400', price: '4700' }],
    [150, { supplier: marudhara, commodity_id: 'mustard', qty: '300', price: '6300' }],
    [100, { supplier, commodity_id: 'soybean', qty: '350', price: '4850' }],
  ] as const;
  for (const [days, deal] of purchases) {
    yield stage.daysAgo(days);
    await completedOrder(stage, { buyer, ...deal });
  }

  yield stage.daysAgo(70);
  const choice = { amount: '200000', months: 6 };
  const { emi } = await buyer.call('GET /instant-loans/key-facts', { query: choice });
  const { id } = await buyer.call('POST /instant-loans', { body: { ...choice, accept_terms: true } });
  for (const days of [50, 20]) {
    yield stage.daysAgo(days);
    await buyer.call('POST /loans/:id/repayments', { params: { id }, body: { amount: emi } });
  }
};

const applicationsWaiting: Story = async function* (stage) {
  const newMill = (legal_name: string) =>
    openBusiness(stage, { legal_name, type: 'processor', roles: ['buyer'] });
  yield stage.daysAgo(2);
  await applyForCredit(stage, stage.cast.processor, '1000000');
  await applyForCredit(stage, await newMill('Vindhyakan Poha Works'), '3000000', true);
  yield stage.daysAgo(1);
  await applyForCredit(stage, await newMill('Manjarkath Besan Mill'), '400000');
};

export const underwritingStories: Story[] = [runningInstantLoan, applicationsWaiting];
