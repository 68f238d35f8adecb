import { useWindowDimensions } from 'react-native';
import { typeScale } from '@/constants/theme';

/** Labels sit among the shapes, so they follow the system's text size only this far. */
export const MAX_LABEL_SCALE = 1.3;

const LETTER_WIDTH = 6.6;

export interface LabelSize {
  height: number;
  /** An estimate of the widest of these texts. */
  widest: (texts: string[]) => number;
}

export function useLabelSize(): LabelSize {
  const scale = Math.min(useWindowDimensions().fontScale, MAX_LABEL_SCALE);
  return {
    height: typeScale.caption.lineHeight * scale,
    widest: (texts) => Math.max(0, ...texts.map((text) => text.length)) * LETTER_WIDTH * scale,
  };
}
