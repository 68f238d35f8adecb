import { INDIA } from '@agri/core/rules/businesses';
import { sum } from '@agri/core/rules/decimal';
import type { Credit } from '@agri/core/rules/delivery/credits';
import type { DocumentContent, Party } from '@agri/core/rules/documents';
import type { Paise } from '@agri/core/rules/money';
import { billFor } from '@agri/core/rules/pricing';
import { type Gst, gstOn } from '@agri/core/rules/tax';
import type { Kilograms } from '@agri/core/rules/weight';
import { inArray } from 'drizzle-orm';
import type { Context } from '../../base/context';
import { only } from '../../base/rows';
import { businesses } from '../../base/tables/accounts';
import type { Shipment } from '../../base/tables/delivery';
import type { TradeDocument } from '../../base/tables/documents';
import type { Receivable } from '../../base/tables/receivables';
import type { Order } from '../../base/tables/trade';
import { readCommodity } from '../catalogue/queries';
import { readSettings, requirePlatform } from '../settings/store';

type Particulars = Awaited<ReturnType<typeof particularsOf>>;

/** The three parties and the goods, as they stand now. */
export async function particularsOf(ctx: Context, order: Order) {
  const { legal_name, gstin, location } = requirePlatform(await readSettings(ctx));
  const commodity = await readCommodity(ctx, order.commodity_id);
  const rows = await ctx.db
    .select()
    .from(businesses)
    .where(inArray(businesses.id, [order.buyer_id, order.supplier_id]));
  const business = (id: string) => only(rows.filter((row) => row.id === id));
  function party(id: string): Party {
    const {
      legal_name: name,
      gstin,
      pan,
      tax_id,
      country,
      address_line: line,
      district,
      state,
      pin,
    } = business(id);
    return { name, gstin, tax_id: gstin ? null : (pan ?? tax_id), country, line, district, state, pin };
  }
  const supplier = business(order.supplier_id);
  return {
    platform: { name: legal_name, gstin, tax_id: null, country: INDIA, ...location },
    buyer: party(order.buyer_id),
    supplier: party(order.supplier_id),
    goods: {
      commodity_id: commodity.id,
      name: commodity.name_en,
      grade: order.grade,
      hsn_code: commodity.hsn_code,
      exempt: !commodity.gst_pct && !order.gst_pct,
    },
    reverse_charge_pct:
      commodity.reverse_charge_from_farmer &&
      supplier.type === 'farmer' &&
      !supplier.gstin &&
      !order.supplier_gst_pct
        ? commodity.gst_pct
        : 0,
  };
}

/** Divides tax that has been charged already. Within a state it is always two equal halves. */
export function splitGst(total: Paise, withinState: boolean): Gst {
  return withinState
    ? { cgst: total / 2, sgst: total / 2, igst: 0, total }
    : { cgst: 0, sgst: 0, igst: total, total };
}

function figuresOf(lines: DocumentContent['lines'], tax: Paise, withinState: boolean) {
  const taxable = sum(lines.map((line) => line.amount));
  return { lines, taxable, gst: splitGst(tax, withinState), total: taxable + tax };
}

function saleOf(order: Order, qty: Kilograms) {
  const { goods_amount, freight_amount, tax_amount } = billFor(qty, order);
  const lines: DocumentContent['lines'] = [
    { what: 'goods', qty, rate: order.buyer_price, amount: goods_amount },
  ];
  if (freight_amount) lines.push({ what: 'freight', qty, rate: order.freight_rate, amount: freight_amount });
  return { qty, ...figuresOf(lines, tax_amount, order.sale_within_state) };
}

export function invoiceContent(
  order: Order,
  { platform, buyer, supplier, goods }: Particulars,
): DocumentContent {
  const atOwnAddress = (['line', 'district', 'state', 'pin'] as const).every(
    (part) => buyer[part] === order.location[part],
  );
  return {
    order_number: order.number,
    seller: platform,
    buyer,
    dispatch_from: { ...supplier, gstin: null, tax_id: null, ...order.pickup },
    ship_to: atOwnAddress ? null : { ...buyer, gstin: null, tax_id: null, country: INDIA, ...order.location },
    place_of_supply: buyer.country === INDIA ? order.location.state : null,
    goods,
    gst_pct: order.gst_pct,
    within_state: order.sale_within_state,
    ...saleOf(order, order.qty),
  };
}

const following = ({ content, number, issued_on }: TradeDocument) => ({
  ...content,
  against: { number, issued_on },
});

export function creditContent(invoice: TradeDocument, credits: Credit[]): DocumentContent {
  const lines = credits.map(({ cause, qty, taxable_amount }) => ({
    what: cause,
    qty,
    rate: null,
    amount: taxable_amount,
  }));
  return {
    ...following(invoice),
    qty: sum(credits.map((credit) => credit.qty)),
    ...figuresOf(lines, sum(credits.map((credit) => credit.tax_amount)), invoice.content.within_state),
  };
}

/** One lorry's share of the invoice. A lorry that carries the whole order carries the invoice's own figures. */
export function lorryContent(order: Order, invoice: TradeDocument, lorry: Shipment): DocumentContent {
  const { vehicle_no, transporter } = lorry;
  const qty = lorry.qty === order.qty ? order.qty : Math.min(lorry.loaded_qty ?? lorry.qty, order.qty);
  return { ...following(invoice), ...saleOf(order, qty), lorry: { vehicle_no, transporter } };
}

export function purchaseContent(
  order: Order,
  particulars: Particulars,
  receivable: Receivable,
): DocumentContent {
  const { platform, supplier, goods, reverse_charge_pct } = particulars;
  const { qty, goods_amount, deduction, tax_amount } = receivable;
  const within_state = order.purchase_within_state;
  const lines: DocumentContent['lines'] = [
    { what: 'goods', qty, rate: order.supplier_price, amount: goods_amount },
  ];
  if (deduction) lines.push({ what: 'deduction', qty: null, rate: null, amount: -deduction });
  const figures = figuresOf(lines, tax_amount, within_state);
  const gst_pct = reverse_charge_pct || order.supplier_gst_pct;
  return {
    order_number: order.number,
    seller: supplier,
    buyer: platform,
    dispatch_from: null,
    ship_to: null,
    place_of_supply: platform.state,
    goods,
    qty,
    gst_pct,
    within_state,
    ...figures,
    gst: gstOn(figures.taxable, gst_pct, within_state),
  };
}
