import type { Hundredths } from './decimal';

export const GRADES = ['A', 'B', 'C'] as const;
export type Grade = (typeof GRADES)[number];

/** The usual bounds of one lab test for a commodity. */
export interface QualityLimit {
  test: string;
  min: Hundredths | null;
  max: Hundredths | null;
}
