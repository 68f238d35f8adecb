import sharp from 'sharp';
import { expect, test } from 'vitest';
import { openStage } from '../../testing/stage';

const blank = (width, height) => sharp({ create: { width, height, channels: 3, background: '#c96' } });

async function uploading() {
  const stage = await openStage();
  const user = await stage.signIn('+919876543210');
  return {
    stage,
    upload: (bytes, name = 'file.bin', who = user) => who.attempt('POST /uploads', { file: { name, bytes } }),
    open: (url) => stage.server.inject(url),
  };
}

test('a photo is stored upright, without its location, with a thumbnail', async () => {
  const { upload, open } = await uploading();
  const original = await blank(400, 300)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '18/1 24/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  expect((await sharp(original).metadata()).exif).toBeDefined();

  const { body } = await upload(original, 'report.pdf');
  expect(body.kind).toBe('image');
  const stored = await sharp((await open(body.url)).rawPayload).metadata();
  expect([stored.width, stored.height, stored.exif]).toEqual([300, 400, undefined]);
  expect(await sharp((await open(body.thumbnail_url)).rawPayload).metadata()).toMatchObject({
    format: 'webp',
    width: 240,
  });
});

test('a link opens only its own file, and only for a while', async () => {
  const { stage, upload, open } = await uploading();
  const [one, other] = [(await upload('%PDF-1.4\none')).body, (await upload('%PDF-1.4\nother')).body];
  expect((await open(one.url)).headers['content-type']).toBe('application/pdf');
  for (const forged of [
    one.url.replace(one.file_path, other.file_path),
    one.url.replace(/&until=\d+/, ''),
    one.url.replace('until=', 'until=9'),
  ]) {
    expect((await open(forged)).statusCode).toBe(404);
  }
  await stage.advance(0.6);
  expect((await open(one.url)).statusCode).toBe(404);
});

test('what cannot be stored is refused with its cause', async () => {
  const { stage, upload } = await uploading();
  const photo = await blank(900, 900).png().toBuffer();
  const refused = async (...file) => {
    const { status, body } = await upload(...file);
    return [status, body.code];
  };
  expect(await refused('')).toEqual([422, 'empty_file']);
  expect(await refused(await blank(9, 9).gif().toBuffer(), 'photo.jpg')).toEqual([422, 'unsupported_file']);
  expect(await refused(photo.subarray(0, photo.length / 2))).toEqual([422, 'damaged_image']);
  expect(await refused(await blank(9000, 8000).png().toBuffer())).toEqual([413, 'image_too_large']);
  expect(await refused(Buffer.alloc(10 * 1024 * 1024 + 1, '%PDF-'))).toEqual([413, 'file_too_large']);
  expect(await refused(photo, 'photo.png', stage.stranger)).toEqual([401, 'sign_in_needed']);
});
