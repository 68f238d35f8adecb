import { createHash } from 'node:crypto';
import sharp from 'sharp';
import { type Heap, heaps } from './art/heaps';
import { type Shape, shapes } from './art/shapes';

const FOLDER = 'server/assets/commodities';
const WIDE = { width: 720, height: 400 };
const SMALL = 240;
const CLOSE_UP = { left: 220, top: 60, width: 280, height: 280 };
const WEBP = { quality: 36, effort: 5 };

/** Numbers from 0 to 1 that depend on the seed alone, so that a redraw changes no file. */
function seeded(seed: string) {
  let drawn = 0;
  return () => createHash('sha256').update(`${seed}:${drawn++}`).digest().readUInt32BE() / 2 ** 32;
}

/** Above 1 lightens. Dark colours move further, so that their grains stand apart, and blue furthest, which keeps shadows warm. */
function shade(colour: string, light: number) {
  const channels = [...Buffer.from(colour.slice(1), 'hex')];
  const strength = 245 / Math.max(...channels);
  const shaded = channels.map((value, index) => value * light ** (strength + index * 0.22));
  return `rgb(${shaded.map((value) => Math.min(255, Math.round(value))).join()})`;
}

function scatter({ spacing, tilt = 180 }: Shape, scale: number, random: () => number) {
  const step = spacing * scale;
  const around = (reach: number) => (random() * 2 - 1) * reach;
  const grains = [];
  for (let row = -1; (row - 1) * step * 0.87 < WIDE.height; row++) {
    for (let column = -1; (column - 1) * step < WIDE.width; column++) {
      const x = (column + (row % 2) / 2 + around(0.22)) * step;
      const y = (row * 0.87 + around(0.22)) * step;
      // Upright things stack from back to front; loose grain falls in any order.
      const depth = tilt === 0 ? y / WIDE.height : random();
      grains.push({
        place: `translate(${x} ${y}) rotate(${around(tilt)}) scale(${scale * (1 + around(0.08))})`,
        light: 0.92 + depth * 0.12 + around(0.035),
        depth,
      });
    }
  }
  return grains.sort((a, b) => a.depth - b.depth);
}

function heapSvg(id: string, [shapeName, scale, colour, marks = colour]: Heap) {
  const shape: Shape = shapes[shapeName];
  const grains = scatter(shape, scale, seeded(id)).map(
    ({ place, light }) => `<g transform="${place}">
      <path d="${shape.outline}" fill="${shade(colour, light)}"/>
      <path d="${shape.marks ?? ''}" fill="${shade(marks, light)}" fill-rule="evenodd" stroke="none"/>
      <path d="${shape.lines ?? ''}" fill="none" stroke-opacity=".7"/>
    </g>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDE.width}" height="${WIDE.height}">
    <rect width="100%" height="100%" fill="${shade(colour, 0.68)}"/>
    <g stroke="${shade(colour, 0.72)}" stroke-width="${1.3 / scale}" stroke-linecap="round" stroke-linejoin="round">${grains.join('')}</g>
  </svg>`;
}

for (const [id, heap] of Object.entries(heaps)) {
  const picture = sharp(Buffer.from(heapSvg(id, heap)));
  await Promise.all([
    picture.clone().webp(WEBP).toFile(`${FOLDER}/${id}.webp`),
    picture.clone().extract(CLOSE_UP).resize(SMALL).webp(WEBP).toFile(`${FOLDER}/${id}-small.webp`),
  ]);
}
