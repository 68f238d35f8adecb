export type LabelledValue = [label: string, value: string];

export interface TableBlock {
  kind: 'table';
  /** `share` is a column's width relative to the others, 1 by default. Figures are right-aligned. */
  columns: { title: string; share?: number; figures?: boolean }[];
  rows: string[][];
  total?: string[];
}

export type Block =
  | { kind: 'heading'; text: string }
  | { kind: 'paragraph'; text: string; small?: boolean }
  | { kind: 'parties'; parties: { role: string; name: string; lines: string[] }[] }
  | { kind: 'rows'; rows: LabelledValue[]; total?: LabelledValue }
  | TableBlock
  | { kind: 'qr'; text: string; caption?: string };

/** What a PDF says. Every string arrives translated and formatted. */
export interface Paper {
  title: string;
  subtitle?: string;
  /** A warning at the head of every page, such as that the paper is a sample. */
  stamp?: string;
  footer?: string;
  blocks: Block[];
}
