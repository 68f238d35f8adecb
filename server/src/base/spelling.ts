import { latinDigits } from '@agri/core/rules/decimal';

/**
 * The words of a text, without what varies between two people who type it: case, punctuation, underscores,
 * the nukta, and chandrabindu against anusvara.
 */
export function plainWords(text: string): string[] {
  const plain = latinDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\u093c|\u200c|\u200d/g, '')
    .replaceAll('\u0901', '\u0902');
  return plain.match(/[\p{L}\p{M}]+|\d+/gu) ?? [];
}
