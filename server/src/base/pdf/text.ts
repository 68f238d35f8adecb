import type { TextStyle } from './styles';

const DEVANAGARI_RUN = /(\p{Script=Devanagari}[\p{Script=Devanagari}\p{Join_Control} ]*)/u;
const graphemes = new Intl.Segmenter('hi', { granularity: 'grapheme' });

/** pdfkit shapes a word by the script of its first letter, so each script is written as its own run. */
export function scriptRuns(text: string): string[] {
  return text.split(DEVANAGARI_RUN).filter(Boolean);
}

export function widthOf(pdf: PDFKit.PDFDocument, text: string, style: TextStyle): number {
  pdf.font(style.font).fontSize(style.size);
  return scriptRuns(text).reduce((width, run) => width + pdf.widthOfString(run), 0);
}

export function writeLine(
  pdf: PDFKit.PDFDocument,
  text: string,
  style: TextStyle,
  left: number,
  top: number,
) {
  pdf.font(style.font).fontSize(style.size).fillColor(style.colour);
  let x = left;
  for (const run of scriptRuns(text)) {
    pdf.text(run, x, top + style.size * 1.08, { lineBreak: false, baseline: 'alphabetic' });
    x += pdf.widthOfString(run);
  }
}

function pack(pieces: string[], joiner: string, fits: (line: string) => boolean): string[] {
  const lines: string[] = [];
  let line = '';
  for (const piece of pieces) {
    const longer = line ? line + joiner + piece : piece;
    if (line && !fits(longer)) {
      lines.push(line);
      line = piece;
    } else line = longer;
  }
  return [...lines, line];
}

/** Breaks between words, and inside a word only when it is too long for a line of its own. */
export function wrap(text: string, fits: (line: string) => boolean): string[] {
  const breakWord = (word: string) =>
    fits(word)
      ? word
      : pack(
          Array.from(graphemes.segment(word), ({ segment }) => segment),
          '',
          fits,
        );
  return text.split('\n').flatMap((paragraph) =>
    pack(
      paragraph
        .split(/[\p{Cc} ]+/u)
        .filter(Boolean)
        .flatMap(breakWord),
      ' ',
      fits,
    ),
  );
}
