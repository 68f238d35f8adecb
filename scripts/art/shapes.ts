/** One grain, about 20 units long and centred on the origin. */
export interface Shape {
  outline: string;
  /** Creases and ribs, drawn as thin lines. */
  lines?: string;
  /** An eye, a stalk or speckles, filled with the commodity's second colour. */
  marks?: string;
  /** The distance between neighbours in a heap. */
  spacing: number;
  /** Degrees either way that it may lie; any way at all when absent. */
  tilt?: number;
}

const oval = (rx: number, ry: number, x = 0, y = 0) =>
  `M${x - rx} ${y}a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0Z`;
const speckles = [
  oval(1.3, 0.7, -5, -1),
  oval(0.8, 0.8, -1, 2.5),
  oval(1.6, 0.7, 1, -2.5),
  oval(1, 0.6, 5, 1.5),
  oval(0.5, 0.5, -4, 3),
  oval(0.5, 0.5, 1.5, 0.4),
].join('');
const spindle = 'M-11 0Q-6-4 0-3.8T11 0Q6 4 0 3.8T-11 0Z';
const drop = 'M10 0C5-6-9-8-9 0S5 6 10 0Z';
const kidney = 'M-10 0C-10-8 10-8 10 0C10 6 4 5.5 0 4C-4 5.5-10 6-10 0Z';
const bulb = 'M-1.5-12L1.5-12C2-7 10-7 10 1C10 7 5 9.5 0 9.5S-10 7-10 1C-10-7-2-7-1.5-12Z';

export const shapes = {
  creased: { outline: oval(10, 4.4), lines: 'M-7.5 0H7.5', spacing: 9.5 },
  husked: { outline: spindle, lines: 'M-10 0Q0-3 10 0M-10 0Q0 3 10 0', spacing: 8 },
  awned: { outline: 'M-12 0Q-3-5 10-.5L17-1.5 10 .6Q-3 5-12 0Z', lines: 'M-10 0H9', spacing: 7.5 },
  milled: { outline: oval(10, 3.4), marks: oval(4, 0.7, -1, -1), spacing: 8 },
  slender: { outline: oval(12, 2.3), marks: oval(6, 0.5, -1, -0.6), spacing: 7 },
  broken: { outline: 'M4-4L6-1 4.5 1 5.5 4H-1C-9 4-9-4-1-4Z', marks: oval(2, 0.7, -1, -1.5), spacing: 8 },
  tooth: {
    outline: 'M-8-5Q-8-8-4-8L7-4Q11 0 7 4L-4 8Q-8 8-8 5Z',
    marks: 'M9 0C6-5-2-3-2 0S6 5 9 0Z',
    spacing: 13,
  },
  bead: { outline: oval(8.5, 8), marks: oval(1.5, 1.5, 4, 2), spacing: 13.5 },
  eyed: { outline: oval(9.5, 8.3), marks: oval(3, 1, 0, 4), spacing: 14.5 },
  wrinkled: {
    outline: 'M0-9L4-8 7-6 9-2 8.5 3 6 7 1 9-4 8-8 5-9 0-7.5-5-4-8Z',
    lines: 'M-5-4l3 1 2-3M2-2l3-1 1 3M-5 2l3 2 2-3M2 5l2-2',
    marks: oval(1, 1, -2, -0.5),
    spacing: 14,
  },
  ribbed: {
    outline: oval(9, 8),
    lines: `${oval(9, 5.5)}${oval(9, 2)}`,
    marks: 'M8.5-1.5L12 0 8.5 1.5Z',
    spacing: 14,
  },
  lens: { outline: oval(9, 8.6), marks: oval(6, 5.6, -0.6, -0.6), spacing: 14 },
  split: { outline: 'M9 1.5A9 8.5 0 1 1 8.5-3L6.5-.5Z', marks: oval(6, 5.8, -1, 0), spacing: 14 },
  beaked: {
    outline: 'M11 0C7-3 6-9-1-9C-12-9-12 9-1 9C6 9 7 3 11 0Z',
    lines: 'M9 0Q0-3-7 2',
    marks: oval(2.2, 1.3, -2, -5),
    spacing: 15.5,
  },
  barrel: { outline: 'M-9 0C-9-9 9-9 9 0S-9 9-9 0Z', marks: oval(3, 0.9, 0, 2), spacing: 12.5 },
  kidney: { outline: kidney, marks: oval(2, 0.8, 0, 2.8), spacing: 11.5 },
  blackEyed: { outline: kidney, marks: `${oval(3.8, 2, 0, 2)}${oval(1.7, 0.7, 0, 2.2)}`, spacing: 11.5 },
  angular: {
    outline: 'M-8-4Q-8-6-5-6H6Q9-6 8-2L7 4Q7 6 4 6H-6Q-9 6-8 2Z',
    lines: 'M7-3L-2 2',
    spacing: 12.5,
  },
  drop: { outline: drop, marks: oval(3, 1, -2, -1.6), spacing: 10 },
  striped: { outline: drop, marks: 'M9 0Q-2-5.5-8-2Q-2-4 9 0Q-2 5.5-8 2Q-2 4 9 0L-8 .4V-.4Z', spacing: 10 },
  mottled: { outline: oval(10, 6.3), marks: speckles, spacing: 13 },
  kernel: {
    outline: 'M10 0C8-8-10-8-10 0S8 8 10 0Z',
    lines: 'M9 0Q1-4-7-2M9 0Q1 3-6 2.5',
    marks: oval(1, 1, 8.6, 0),
    spacing: 12,
  },
  ridged: {
    outline: 'M-11 1Q0-7 11 1Q0 5.5-11 1Z',
    lines: 'M-10 1Q0-4 10 1M-10 1Q0-.6 10 1M-10 1Q0 3 10 1L14 2',
    spacing: 7.5,
  },
  shell: {
    outline: 'M0-3.3C-14-10-14 10 0 3.3C14 10 14-10 0-3.3Z',
    lines: 'M-9-2Q-5-3.5 0-1.5Q5-3.5 9-2M-10 0H10M-9 2Q-5 3.5 0 1.5Q5 3.5 9 2M-7-3V3M-4-3V3M4-3V3M7-3V3',
    spacing: 10.5,
  },
  cup: { outline: oval(10, 9.5), marks: oval(8.6, 8.1), lines: `${oval(6, 5.6)}M-4 1Q-3 4 1 4`, spacing: 16 },
  finger: {
    outline: 'M-11-2Q-7-3-4-2C-5-7 0-7-.5-2Q5-1.5 10-3C14-3 14 1 10 2Q0 4-11 2C-14 1.5-14-1.5-11-2Z',
    lines: 'M-8-2V2M-3-1.5V2.5M2-1.5V2.5M7-2V2',
    spacing: 9,
    tilt: 55,
  },
  knobbly: {
    outline: 'M-10-1L-6-2C-11-9-3-10-2-3C0-11 6-9 3-2C11-8 14-1 7 2Q5 6-2 5H-9C-13 4-13 0-10-1Z',
    lines: 'M-7-1V4M-3 0V4M2 0L3 4M6-2L8 1M-6-4L-3-5M0-5L3-4',
    spacing: 13.5,
  },
  chilli: {
    outline: 'M-9-2.5C0-4 6 1 14-3C9 4-1 3.5-9 2.5Q-11 0-9-2.5Z',
    lines: 'M-6-.8Q0-1.3 5 .4',
    marks: 'M-8.5-2.7Q-11-2.5-11-.6Q-14-.6-15-3L-15.8-2.4Q-14.5 .6-11 .6Q-11 2.5-8.5 2.7L-9.3 0Z',
    spacing: 8.5,
    tilt: 70,
  },
  pod: {
    outline: 'M-12-2Q-10-5-6-2.5Q-3-4-.5-1.5Q3-4 6-2.5Q10-6 13-3Q14 1 8 2Q5 5 1 3.3Q-3 5-6 2.5Q-13 3-12-2Z',
    lines: 'M-6-2V2M0-1V3M6-2L7.5 1.5M13-3L15-5',
    spacing: 10.5,
  },
  boll: {
    outline: 'M-4-5C-5-12 5-12 4-5C11-8 13 2 6 3C10 10 1 12 0 6C-1 12-10 10-6 3C-13 2-11-8-4-5Z',
    marks: 'M0-1.5L4.5-5.5 1.5-.3 6.5 3 .8 1.2 0 7-.8 1.2-6.5 3-1.5-.3-4.5-5.5Z',
    spacing: 17,
  },
  bale: {
    outline: 'M-10-5Q-10-7-8-7H8Q10-7 10-5V5Q10 7 8 7H-8Q-10 7-10 5Z',
    lines: 'M-9-3H9M-9 3H9',
    marks: 'M-6-7h.8V7h-.8ZM-.4-7h.8V7h-.8ZM5.2-7h.8V7h-.8Z',
    spacing: 15,
    tilt: 6,
  },
  hank: {
    outline: 'M-24-2C-8-7 8 3 24-2L21 0 25 1 21 2C8 7-8-3-24 2L-21 0Z',
    lines: 'M-22-1C-8-5.5 8 4.5 22-1M-21 0C-8-4.8 8 5.2 21 0M-22 1C-8-4 8 6 22 1',
    spacing: 7,
    tilt: 12,
  },
  block: {
    outline: 'M-7-6C-7-10 7-10 7-6L10 6C10 11-10 11-10 6Z',
    marks: oval(6.6, 2.7, 0, -6),
    lines: 'M-5 0L-6 5M5 2L5.5 6',
    spacing: 16,
    tilt: 25,
  },
  slab: {
    outline: 'M-10-3L-4-8 2-6 8-7 10 1 5 4 3 8-7 6Z',
    marks: speckles,
    lines: 'M-9 1L-6 4.5 2 6.3 4 3 9 .5',
    spacing: 14,
  },
  flake: { outline: 'M-8-3L-2-7 3-4 8-3 6 4 0 7-6 4Z', spacing: 11 },
  mound: {
    outline: 'M-16 7C-9 4-4-8 0-8S9 4 16 7Q0 12-16 7Z',
    marks: 'M0-8C4-8 9 4 16 7Q10 9 4 9.3Q5-2 0-8Z',
    lines: 'M-5 2h.2M-8 6h.2M-2 5h.2M-2-2h.2',
    spacing: 15,
    tilt: 0,
  },
  onion: {
    outline: bulb,
    lines: 'M0-10C-9-3-8 6 0 9.5C8 6 9-3 0-10C-3-3-3 6 0 9.5C3 6 3-3 0-10',
    marks: 'M-2 9H2L3 11.5 1 10.5 0 12-1 10.5-3 11.5Z',
    spacing: 16.5,
  },
  tuber: {
    outline: 'M-10 0C-10-7-2-8 3-7S11-3 10 2 3 8-3 7-10 4-10 0Z',
    marks: `${oval(0.8, 0.4, -5, -1)}${oval(0.7, 0.4, 2, 3)}${oval(0.6, 0.4, 5, -3)}`,
    spacing: 13.5,
  },
  tomato: {
    outline: oval(10, 9),
    lines: 'M-7 2Q-6 6-2 7',
    marks: 'M0-7L1-4 5-4.5 2-2 3.5 1.5 0-.8-3.5 1.5-2-2-5-4.5-1-4Z',
    spacing: 16,
  },
  cashew: {
    outline: 'M-10 1C-11-10 10-10 10 0C10 7 3 8 1.5 3Q0 0-2 3C-4 7-10 6-10 1Z',
    lines: 'M-7 0C-6-6 5-6 7 0',
    spacing: 13,
  },
} satisfies Record<string, Shape>;
