import { encode } from 'uqr';
import type { Flow } from './flow';
import { type Cell, layOut, MARGIN } from './layout';
import type { Block, LabelledValue, TableBlock } from './paper';
import { colours, styles, type TextStyle } from './styles';

const PADDING = 5;
const BLOCK_GAP = 12;
const QR_SIDE = 124;
const HEADING_WITH_FIRST_LINES = 90;

const ruled = { padding: PADDING, ruled: true };
const tinted = { padding: PADDING, fill: colours.tint };

export function addText(flow: Flow, text: string, style: TextStyle) {
  flow.add(layOut(flow.pdf, [{ texts: [[text, style]] }], { padding: PADDING }));
}

function addRows(flow: Flow, rows: LabelledValue[], total?: LabelledValue) {
  const cells = ([label, value]: LabelledValue, labelStyle: TextStyle, valueStyle: TextStyle): Cell[] => [
    { texts: [[label, labelStyle]] },
    { texts: [[value, valueStyle]], right: true },
  ];
  for (const row of rows) flow.add(layOut(flow.pdf, cells(row, styles.label, styles.body), ruled));
  if (total) flow.add(layOut(flow.pdf, cells(total, styles.total, styles.total), tinted));
}

function addTable(flow: Flow, { columns, rows, total }: TableBlock) {
  const cells = (texts: string[], style: TextStyle) =>
    columns.map(({ share, figures }, index): Cell => ({
      texts: [[texts[index] ?? '', style]],
      share,
      right: figures,
    }));
  const header = layOut(
    flow.pdf,
    cells(
      columns.map(({ title }) => title),
      styles.strongCell,
    ),
    tinted,
  );
  const body = rows.map((row) => layOut(flow.pdf, cells(row, styles.cell), ruled));
  if (total) body.push(layOut(flow.pdf, cells(total, styles.strongCell), tinted));

  flow.makeRoom(header.height + (body[0]?.height ?? 0));
  flow.add(header);
  for (const row of body) flow.add(row, header);
}

function addQr(flow: Flow, text: string, caption?: string) {
  const { data, size } = encode(text, { ecc: 'M', border: 0 });
  const dot = QR_SIDE / size;
  const top = flow.makeRoom(QR_SIDE + 3 * BLOCK_GAP) + PADDING;
  data.forEach((dots, row) =>
    dots.forEach((dark, column) => {
      if (dark) flow.pdf.rect(MARGIN + PADDING + column * dot, top + row * dot, dot, dot);
    }),
  );
  flow.pdf.fill(colours.text);
  flow.skip(QR_SIDE + BLOCK_GAP);
  if (caption) addText(flow, caption, styles.small);
}

export function addBlock(flow: Flow, block: Block) {
  switch (block.kind) {
    case 'heading':
      flow.makeRoom(HEADING_WITH_FIRST_LINES);
      addText(flow, block.text, styles.heading);
      return;
    case 'paragraph':
      addText(flow, block.text, block.small ? styles.small : styles.body);
      break;
    case 'parties': {
      const cells = block.parties.map(({ role, name, lines }): Cell => ({
        texts: [
          [role, styles.small],
          [name, styles.strong],
          [lines.join('\n'), styles.body],
        ],
      }));
      flow.add(layOut(flow.pdf, cells, { padding: PADDING }));
      break;
    }
    case 'rows':
      addRows(flow, block.rows, block.total);
      break;
    case 'table':
      addTable(flow, block);
      break;
    case 'qr':
      addQr(flow, block.text, block.caption);
  }
  flow.skip(BLOCK_GAP);
}
