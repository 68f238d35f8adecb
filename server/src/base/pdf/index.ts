import type { Paper } from './paper';

export type { Block, Paper } from './paper';

/** pdfkit and the fonts load with the first PDF, so that the server starts without them. */
export async function renderPdf(paper: Paper): Promise<Buffer> {
  const { render } = await import('./render');
  return render(paper);
}
