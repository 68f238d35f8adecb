import { MIN_PORTAL_NAME, type Party, portalText } from '@agri/core/rules/documents';
import { refuse } from '../../../base/refusal';
import type { TradeDocument } from '../../../base/tables/documents';

function latinOf({ spellings }: TradeDocument, text: string): string | null {
  const latin = spellings.find((spelling) => spelling.text === text)?.latin ?? portalText(text);
  return latin && latin.length >= MIN_PORTAL_NAME ? latin : null;
}

/** The names and addresses that staff must spell before the portal will take a paper. */
export function textsToSpell(paper: TradeDocument): string[] {
  const { seller, buyer, dispatch_from, ship_to } = paper.content;
  const texts = [seller, buyer, dispatch_from, ship_to].flatMap((party) =>
    party ? [party.name, party.line, party.district] : [],
  );
  return [...new Set(texts)].filter((text) => !latinOf(paper, text));
}

/** How the portal writes a place outside India, and a party with no GSTIN. */
export const ABROAD = { state: '96', pin: '999999' };
const UNREGISTERED = 'URP';

/** A party within the portal's limits. Text that it would refuse is never sent blank. */
export function portalParty(paper: TradeDocument, party: Party) {
  const fit = (text: string, length: number) =>
    (latinOf(paper, text) ?? refuse('portal_needs_latin', { text })).slice(0, length);
  return {
    gstin: party.gstin ?? UNREGISTERED,
    name: fit(party.name, 100),
    line: fit(party.line, 100),
    district: fit(party.district, 50),
    state: party.state ?? ABROAD.state,
    pin: Number(party.pin ?? ABROAD.pin),
  };
}
