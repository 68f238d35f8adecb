import { fileTypeFromBuffer } from 'file-type';
import { refuse, refuseInput } from '../../base/refusal';
import { isSheet } from '../../base/sheets/read-sheet';

const MAX_PIXELS = 64_000_000;
const LONGEST_SIDE = 2400;
const THUMBNAIL_SIDE = 240;

export interface PreparedUpload {
  extension: string;
  bytes: Buffer;
  thumbnail?: Buffer;
}

/** Drawing a photo anew leaves behind its metadata, and with it the place where it was taken. */
async function redraw(original: Buffer): Promise<PreparedUpload> {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  const unreadable = () => refuseInput('damaged_image');
  const { width, height } = await sharp(original, { limitInputPixels: false }).metadata().catch(unreadable);
  if (width * height > MAX_PIXELS) refuse('image_too_large');

  const bytes = await sharp(original, { autoOrient: true, failOn: 'truncated' })
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 80 })
    .toBuffer()
    .catch(unreadable);
  const thumbnail = await sharp(bytes)
    .resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE)
    .webp({ quality: 40, effort: 2 })
    .toBuffer();
  return { extension: 'jpg', bytes, thumbnail };
}

/** Recognises a file by its content, whatever its name says. */
export async function prepareUpload(bytes: Buffer): Promise<PreparedUpload> {
  if (!bytes.length) refuseInput('empty_file');
  const type = (await fileTypeFromBuffer(bytes).catch(() => undefined))?.ext;
  if (type === 'jpg' || type === 'png' || type === 'webp') return redraw(bytes);
  if (type === 'pdf') return { extension: 'pdf', bytes };
  if (await isSheet(bytes))
    return { extension: type === 'xlsx' ? 'xlsx' : type === 'cfb' ? 'xls' : 'csv', bytes };
  return refuseInput('unsupported_file');
}
