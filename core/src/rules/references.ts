const PREFIXES = {
  lot: 'L',
  requirement: 'R',
  order: 'AM',
  loan: 'LN',
  application: 'CL',
  transfer: 'TR',
  ticket: 'T',
};

/** A record's short number as people say it aloud: L-2041, AM-1087. */
export function reference(kind: keyof typeof PREFIXES, number: number): string {
  return `${PREFIXES[kind]}-${number}`;
}
