import { sum } from '@agri/core/rules/decimal';
import type { Paise } from '@agri/core/rules/money';
import { reference } from '@agri/core/rules/references';
import type { Member } from '../../base/actor';
import type { Context } from '../../base/context';
import type { Download } from '../../base/http/route';
import { renderPdf } from '../../base/pdf';
import { refuse } from '../../base/refusal';
import { formatsIn, sayWithin } from '../../base/words';
import { readSettings, requirePlatform } from '../settings/store';
import { showReceivable } from './show-receivables';

export async function payoutAdvice(ctx: Context, actor: Member, id: string): Promise<Download> {
  const receivable = await showReceivable(ctx, actor, id);
  const { payouts, commodity_id, qty, supplier_price, days_early } = receivable;
  const payout = payouts.find(({ status }) => status === 'paid') ?? refuse('no_payout_yet');
  const words = sayWithin(actor.language, 'payouts.advice');
  const { rupees, fullDay } = formatsIn(actor.language);
  const order = reference('order', receivable.order_number);

  // A payout that failed had still cleared the debt and arrears that it found.
  const debt = sum(payouts.map(({ debt_cleared }) => debt_cleared));
  const arrears = sum(payouts.map(({ arrears_cleared }) => arrears_cleared));
  const overpaid = payout.net_amount + payout.fee + debt + arrears - receivable.amount;
  const lines: [string, Paise][] = [
    [words('goods', { commodity_id, qty, supplier_price }), receivable.goods_amount],
    [words('deduction'), -receivable.deduction],
    [words('tax'), receivable.tax_amount],
    [words('fee', { count: days_early }), -payout.fee],
    [words('debt'), -debt],
    [words('arrears'), -arrears],
    [words('overpaid'), overpaid],
  ];
  const details: [string, string | null][] = [
    [words('paidOn'), payout.paid_on && fullDay(payout.paid_on)],
    [words('account'), payout.bank_account_last4 && words('ending', { last4: payout.bank_account_last4 })],
    [words('bankReference'), payout.bank_reference],
    [words('waiver'), receivable.waived && days_early ? rupees(receivable.usual_fee) : null],
  ];

  const bytes = await renderPdf({
    title: words('title'),
    subtitle: words('order', { order }),
    blocks: [
      {
        kind: 'parties',
        parties: [
          { role: words('from'), name: requirePlatform(await readSettings(ctx)).legal_name, lines: [] },
          { role: words('to'), name: actor.business.legal_name, lines: [actor.business.district] },
        ],
      },
      {
        kind: 'rows',
        rows: lines.filter(([, amount]) => amount).map(([label, amount]) => [label, rupees(amount)]),
        total: [words('net'), rupees(payout.net_amount)],
      },
      { kind: 'rows', rows: details.filter((detail): detail is [string, string] => detail[1] !== null) },
    ],
  });
  return { name: `payout-advice-${order}.pdf`, bytes };
}
