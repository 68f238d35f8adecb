import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { addBlock, addText } from './blocks';
import { startFlow } from './flow';
import { CONTENT_WIDTH, layOut, MARGIN, paint } from './layout';
import type { Paper } from './paper';
import { colours, styles } from './styles';

const BRAND = 'Agri Market';
const EDGE = 28;
const GAP = 10;

function readFont(weight: string) {
  const file = `@expo-google-fonts/noto-sans-devanagari/${weight}/NotoSansDevanagari_${weight}.ttf`;
  return readFileSync(createRequire(import.meta.url).resolve(file));
}

const regular = readFont('400Regular');
const semibold = readFont('600SemiBold');

export function render({ title, subtitle, stamp = '', footer = '', blocks }: Paper): Promise<Buffer> {
  const pdf = new PDFDocument({
    size: 'A4',
    margin: 0,
    bufferPages: true,
    info: { Title: title, Creator: BRAND },
  });
  pdf.registerFont('regular', regular).registerFont('semibold', semibold);

  const head = layOut(
    pdf,
    [{ texts: [[BRAND, styles.brand]] }, { texts: [[stamp, styles.stamp]], share: 4, right: true }],
    { padding: 5 },
  );
  const foot = (pageNumber: string) =>
    layOut(
      pdf,
      [
        { texts: [[footer, styles.small]], share: 7 },
        { texts: [[pageNumber, styles.small]], right: true },
      ],
      { padding: 5 },
    );
  const footTop = pdf.page.height - EDGE - foot('').height;

  const flow = startFlow(pdf, EDGE + head.height + GAP, footTop - GAP);
  addText(flow, title, styles.title);
  if (subtitle) addText(flow, subtitle, styles.label);
  flow.skip(GAP);
  for (const block of blocks) addBlock(flow, block);

  const { count } = pdf.bufferedPageRange();
  for (let page = 0; page < count; page++) {
    pdf.switchToPage(page);
    paint(pdf, head, EDGE);
    pdf.rect(MARGIN, EDGE + head.height, CONTENT_WIDTH, 1).fill(colours.amber);
    paint(pdf, foot(`${page + 1} / ${count}`), footTop);
  }
  pdf.end();
  return buffer(pdf);
}
