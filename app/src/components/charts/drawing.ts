export interface Point {
  x: number;
  y: number;
}

/** An SVG path: a round-ended line when it has a `stroke` width, and filled otherwise. */
export interface Shape {
  path: string;
  color: string;
  stroke?: number;
}

/** Holds no text, because Skia misshapes Hindi: labels are laid over a drawing. */
export interface Drawing {
  width: number;
  height: number;
  shapes: Shape[];
}

const DASH = 4;

export function line(points: Point[]): string {
  return points.map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x} ${y}`).join('');
}

export function dot({ x, y }: Point, radius: number): string {
  return `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0Z`;
}

export function level(y: number, from: number, to: number): string {
  return `M${from} ${y}H${to}`;
}

export function dashedLevel(y: number, from: number, to: number): string {
  return `M${from} ${y}${`h${DASH}m${DASH} 0`.repeat(Math.ceil((to - from) / (2 * DASH)))}`;
}

/** A bar with rounded top corners. `top` is the middle of its top edge. */
export function bar(top: Point, width: number, base: number): string {
  const r = Math.min(4, width / 2, base - top.y);
  return `M${top.x - width / 2} ${base}V${top.y + r}q0 ${-r} ${r} ${-r}h${width - 2 * r}q${r} 0 ${r} ${r}V${base}Z`;
}
