import { createHash } from 'node:crypto';
import { type Day, financialYearOf } from '@agri/core/rules/dates';
import { ratio } from '@agri/core/rules/decimal';
import { type Party, portalText, SERIES } from '@agri/core/rules/documents';
import type { TradeDocument } from '../../../base/tables/documents';
import { ABROAD, portalParty } from './latin';

/** The portal takes rupees, quintals and percentages as JSON numbers. */
const units = (hundredths: number) => hundredths / 100;
const portalDate = (day: Day) => day.split('-').reverse().join('/');
const inSeries = ({ number }: Pick<TradeDocument, 'number'>, kind: keyof typeof SERIES) =>
  number.startsWith(`${SERIES[kind]}/`);
const typeOf = (paper: Pick<TradeDocument, 'number'>) => (inSeries(paper, 'credit_note') ? 'CRN' : 'INV');

/** What the portal's IRN for a paper must be. It checks what staff enter, and proves no registration. */
export function expectedIrn(
  gstin: string | null,
  paper: Pick<TradeDocument, 'number' | 'issued_on'>,
): string {
  const parts = [gstin, financialYearOf(paper.issued_on), typeOf(paper), paper.number.toUpperCase()];
  return createHash('sha256').update(parts.join('')).digest('hex');
}

/** Schema 1.1. Freight is part of the one supply, so it is in the item's price. */
export function eInvoiceJson(paper: TradeDocument) {
  const {
    seller,
    buyer,
    dispatch_from,
    ship_to,
    place_of_supply,
    goods,
    qty,
    taxable,
    gst,
    gst_pct,
    total,
    against,
  } = paper.content;
  function details(party: Party) {
    const { gstin, name, line, district, pin, state } = portalParty(paper, party);
    return { Gstin: gstin, LglNm: name, Addr1: line, Loc: district, Pin: pin, Stcd: state };
  }
  const origin = dispatch_from && details(dispatch_from);
  return {
    Version: '1.1',
    TranDtls: { TaxSch: 'GST', SupTyp: place_of_supply ? 'B2B' : 'EXPWOP', RegRev: 'N' },
    DocDtls: { Typ: typeOf(paper), No: paper.number, Dt: portalDate(paper.issued_on) },
    SellerDtls: details(seller),
    BuyerDtls: { ...details(buyer), Pos: place_of_supply ?? ABROAD.state },
    ...(origin && {
      DispDtls: {
        Nm: origin.LglNm,
        Addr1: origin.Addr1,
        Loc: origin.Loc,
        Pin: origin.Pin,
        Stcd: origin.Stcd,
      },
    }),
    ...(ship_to && {
      ShipDtls: details({ ...ship_to, gstin: ship_to.state === buyer.state ? buyer.gstin : null }),
    }),
    ItemList: [
      {
        SlNo: '1',
        PrdDesc: portalText(goods.name),
        IsServc: 'N',
        HsnCd: goods.hsn_code,
        Qty: units(qty),
        Unit: 'QTL',
        UnitPrice: qty && ratio([taxable, 1000], qty) / 1000,
        TotAmt: units(taxable),
        AssAmt: units(taxable),
        GstRt: units(gst_pct),
        IgstAmt: units(gst.igst),
        CgstAmt: units(gst.cgst),
        SgstAmt: units(gst.sgst),
        TotItemVal: units(total),
      },
    ],
    ValDtls: {
      AssVal: units(taxable),
      IgstVal: units(gst.igst),
      CgstVal: units(gst.cgst),
      SgstVal: units(gst.sgst),
      RndOffAmt: 0,
      TotInvVal: units(total),
    },
    ...(against && {
      RefDtls: { PrecDocDtls: [{ InvNo: against.number, InvDt: portalDate(against.issued_on) }] },
    }),
    ...(!place_of_supply && { ExpDtls: { CntCode: buyer.country } }),
  };
}

const SUB_SUPPLY = { supply: '1', export: '3', inLots: '9' };
const TRANSACTION = { dispatchedFromElsewhere: 3, andShippedElsewhere: 4 };

/** API 1.03. The platform bills, and the goods leave from the supplier. */
export function waybillJson(paper: TradeDocument) {
  const { content } = paper;
  const { goods, gst, lorry, ship_to } = content;
  const seller = portalParty(paper, content.seller);
  const buyer = portalParty(paper, content.buyer);
  const from = portalParty(paper, content.dispatch_from ?? content.seller);
  const to = portalParty(paper, ship_to ?? content.buyer);
  const onChallan = inSeries(paper, 'delivery_challan');
  const sale = content.place_of_supply ? SUB_SUPPLY.supply : SUB_SUPPLY.export;
  const half = content.within_state ? units(content.gst_pct) / 2 : 0;
  return {
    supplyType: 'O',
    subSupplyType: onChallan ? SUB_SUPPLY.inLots : sale,
    docType: onChallan ? 'CHL' : 'INV',
    docNo: paper.number,
    docDate: portalDate(paper.issued_on),
    transactionType: ship_to ? TRANSACTION.andShippedElsewhere : TRANSACTION.dispatchedFromElsewhere,
    fromGstin: seller.gstin,
    fromTrdName: seller.name,
    fromStateCode: Number(seller.state),
    fromAddr1: from.line,
    fromPlace: from.district,
    fromPincode: from.pin,
    actFromStateCode: Number(from.state),
    toGstin: buyer.gstin,
    toTrdName: buyer.name,
    toStateCode: Number(buyer.state),
    toAddr1: to.line,
    toPlace: to.district,
    toPincode: to.pin,
    actToStateCode: Number(to.state),
    totalValue: units(content.taxable),
    cgstValue: units(gst.cgst),
    sgstValue: units(gst.sgst),
    igstValue: units(gst.igst),
    totInvValue: units(content.total),
    transMode: '1',
    transDistance: String(lorry?.distance_km),
    vehicleNo: lorry?.vehicle_no,
    vehicleType: 'R',
    itemList: [
      {
        productName: portalText(goods.name),
        hsnCode: goods.hsn_code,
        quantity: units(content.qty),
        qtyUnit: 'QTL',
        taxableAmount: units(content.taxable),
        cgstRate: half,
        sgstRate: half,
        igstRate: content.within_state ? 0 : units(content.gst_pct),
      },
    ],
  };
}
