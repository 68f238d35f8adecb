import sharp from 'sharp';

const LEAF = 'M2.5 0C2.5-12 11-18 25-18C25-6 16 0 2.5 0Z';
const leaves = (y: number) =>
  `<path d="${LEAF}" transform="translate(0 ${y})"/><path d="${LEAF}" transform="translate(0 ${y}) scale(-1 1)"/>`;
const EAR = `<path d="M0-35C9-26 9-15 0-7C-9-15-9-26 0-35Z" fill="#FFCA28"/><g fill="#FFFFFF">${leaves(11)}${leaves(33)}</g>`;
const tile = (radius: number) =>
  `<rect x="-50" y="-50" width="100" height="100" rx="${radius}" fill="#2E7D32"/>`;

const images: [name: string, pixels: number, drawing: string][] = [
  ['icon', 1024, tile(0) + EAR],
  // Android masks all but the middle of this one, and takes the green from the app's config.
  ['adaptive-icon', 1024, `<g transform="scale(.66)">${EAR}</g>`],
  ['splash', 512, tile(22) + EAR],
  ['mark', 264, tile(22) + EAR],
  ['favicon', 48, tile(22) + EAR],
];

for (const [name, pixels, drawing] of images) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="-50 -50 100 100">${drawing}</svg>`;
  await sharp(Buffer.from(svg)).png({ palette: true }).toFile(`app/assets/${name}.png`);
}
