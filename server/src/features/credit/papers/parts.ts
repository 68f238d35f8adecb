import type { credit } from '@agri/core/locales/en/server/credit';
import type { Language } from '@agri/core/locales/languages';
import type { Block } from '../../../base/pdf';
import type { Business } from '../../../base/tables/accounts';
import { say } from '../../../base/words';

type Column = keyof typeof credit.columns;

export function partiesOf(language: Language, borrower: Business, lender?: string): Block {
  const lines = [
    `${borrower.address_line}, ${borrower.district}`,
    ...(borrower.gstin ? [`GSTIN ${borrower.gstin}`] : []),
  ];
  return {
    kind: 'parties',
    parties: [
      { role: say(language, 'credit.borrower'), name: borrower.legal_name, lines },
      ...(lender ? [{ role: say(language, 'credit.lender'), name: lender, lines: [] }] : []),
    ],
  };
}

export function columnsOf(language: Language, words: Column[], figures: Column[]) {
  return [...words, ...figures].map((name) => ({
    title: say(language, `credit.columns.${name}`),
    figures: figures.includes(name),
  }));
}
