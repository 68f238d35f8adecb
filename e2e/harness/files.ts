import { readFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import type { Locator } from '@playwright/test';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';

export interface SampleFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export async function photo(name = 'photo.jpg'): Promise<SampleFile> {
  const picture = sharp({ create: { width: 800, height: 600, channels: 3, background: '#c9a24b' } });
  return { name, mimeType: 'image/jpeg', buffer: await picture.jpeg().toBuffer() };
}

export async function pdf(name = 'certificate.pdf'): Promise<SampleFile> {
  const paper = new PDFDocument();
  paper.text(name).end();
  return { name, mimeType: 'application/pdf', buffer: await buffer(paper) };
}

export const csv = (text: string, name = 'sheet.csv'): SampleFile => ({
  name,
  mimeType: 'text/csv',
  buffer: Buffer.from(text),
});

/** Taps the control that opens the camera or the file picker, and hands it a file. */
export async function attach(control: Locator, file: SampleFile | Promise<SampleFile>) {
  const [chooser] = await Promise.all([control.page().waitForEvent('filechooser'), control.click()]);
  await chooser.setFiles(await file);
}

/** Taps the control that downloads a file, and gives the file's bytes as text. */
export async function downloaded(control: Locator) {
  const [download] = await Promise.all([control.page().waitForEvent('download'), control.click()]);
  return readFile(await download.path(), 'latin1');
}
