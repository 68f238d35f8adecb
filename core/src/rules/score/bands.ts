export const LOWEST_SCORE = 300;
export const HIGHEST_SCORE = 900;

export const BANDS = ['A', 'B', 'C', 'D', 'E'] as const;
export type Band = (typeof BANDS)[number];

export const BAND_FROM: Record<Band, number> = { A: 780, B: 720, C: 660, D: 600, E: LOWEST_SCORE };

export function bandOf(score: number): Band {
  return BANDS.find((band) => score >= BAND_FROM[band]) ?? 'E';
}

export function bandAbove(band: Band): Band | undefined {
  return BANDS[BANDS.indexOf(band) - 1];
}

export function bandRange(band: Band): { from: number; to: number } {
  const above = bandAbove(band);
  return { from: BAND_FROM[band], to: above ? BAND_FROM[above] - 1 : HIGHEST_SCORE };
}
