import type { Language } from '@agri/core/locales/languages';
import { INDIA } from '@agri/core/rules/businesses';
import { PURCHASE_KINDS } from '@agri/core/rules/documents';
import { reference } from '@agri/core/rules/references';
import type { Block, Paper } from '../../base/pdf';
import type { TradeDocument } from '../../base/tables/documents';
import { formatsIn, say, sayWithin } from '../../base/words';
import { isOneOf } from './rows';

type Row = [string, string];

const filled = (rows: [string, string | null | undefined][]) => rows.filter((row): row is Row => !!row[1]);

/** Every kind of tax paper has the same parts, and leaves out those that it has nothing for. */
export function layOut(paper: TradeDocument, language: Language): Paper {
  const t = sayWithin(language, 'documents.paper');
  const format = formatsIn(language);
  const { content, kind, status } = paper;
  const { goods, gst, against, lorry, place_of_supply } = content;

  function parties(...roles: ('seller' | 'buyer' | 'dispatch_from' | 'ship_to')[]): Block[] {
    const named = roles.flatMap((role) => {
      const party = content[role];
      if (!party) return [];
      const region = party.state
        ? `${format.state(party.state)} (${party.state})`
        : new Intl.DisplayNames(language, { type: 'region' }).of(party.country);
      const lines = [
        party.line,
        [party.district, party.pin].filter(Boolean).join(' '),
        region ?? party.country,
      ];
      if (party.gstin) lines.push(t('gstin', { id: party.gstin }));
      if (party.tax_id) lines.push(t(party.country === INDIA ? 'pan' : 'taxId', { id: party.tax_id }));
      return { role: t(role), name: party.name, lines };
    });
    return named.length ? [{ kind: 'parties', parties: named }] : [];
  }

  const facts = filled([
    [t('order'), reference('order', content.order_number)],
    [t('against'), against && t('subtitle', { number: against.number, on: against.issued_on })],
    [
      t('placeOfSupply'),
      place_of_supply ? `${format.state(place_of_supply)} (${place_of_supply})` : t('abroad'),
    ],
    [t('reverseCharge'), t(kind === 'self_invoice' ? 'yes' : 'no')],
    [t('lorry'), lorry && `${lorry.vehicle_no} · ${lorry.transporter}`],
    [t('distance'), lorry?.distance_km?.toString()],
    [t('waybillNumber'), kind === 'e_waybill' ? paper.portal_number : null],
    [t('validUntil'), paper.valid_until && format.fullDay(paper.valid_until)],
    [t('acknowledgement'), paper.acknowledgement],
  ]);
  const lines = content.lines.map(({ what, qty, rate, amount }) => [
    t(`lines.${what}`, { id: goods.commodity_id, grade: goods.grade }),
    goods.hsn_code,
    qty === null ? '' : format.number(qty),
    rate === null ? '' : format.rupees(rate),
    format.rupees(amount),
  ]);
  const rate = format.percent(content.within_state ? content.gst_pct / 2 : content.gst_pct);
  const taxes = (['cgst', 'sgst', 'igst'] as const)
    .filter((tax) => gst[tax])
    .map((tax): Row => [`${tax.toUpperCase()} ${rate}`, format.rupees(gst[tax])]);
  const notes = [
    goods.exempt && t('exempt'),
    !place_of_supply && !goods.exempt && t('exported'),
    kind === 'self_invoice' && t('reverseCharged'),
    t('signatory', { name: content[isOneOf(PURCHASE_KINDS)(paper) ? 'buyer' : 'seller'].name }),
  ];

  const title = say(language, `documents.kinds.${kind}`);
  const restated = against ? 'credit_note' : place_of_supply ? 'tax_invoice' : 'export_invoice';
  return {
    title: kind === 'e_invoice' ? `${say(language, `documents.kinds.${restated}`)} (${title})` : title,
    subtitle: t('subtitle', { number: paper.number, on: paper.issued_on }),
    stamp: status === 'unregistered' || status === 'cancelled' ? t(status) : undefined,
    footer: paper.number,
    blocks: [
      ...parties('seller', 'buyer'),
      ...parties('dispatch_from', 'ship_to'),
      { kind: 'rows', rows: facts },
      {
        kind: 'table',
        columns: [
          { title: t('description'), share: 4 },
          { title: t('hsn'), share: 2 },
          { title: t('qty'), share: 2, figures: true },
          { title: t('rate'), share: 2, figures: true },
          { title: t('amount'), share: 3, figures: true },
        ],
        rows: lines,
      },
      {
        kind: 'rows',
        rows: [[t('taxable'), format.rupees(content.taxable)], ...taxes],
        total: [t(kind === 'self_invoice' ? 'toSeller' : 'total'), format.rupees(content.total)],
      },
      ...notes.flatMap((text): Block[] => (text ? [{ kind: 'paragraph', text, small: true }] : [])),
      ...(paper.signed_qr
        ? [{ kind: 'qr' as const, text: paper.signed_qr, caption: `IRN ${paper.portal_number ?? ''}` }]
        : []),
    ],
  };
}
