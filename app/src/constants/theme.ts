export const colors = {
  page: '#FFFFFF',
  action: '#2E7D32',
  actionTint: '#E8F5E9',
  bar: '#4CAF50',
  outline: '#FFCA28',
  inputOutline: '#B8860B',
  brown: '#6C3B1C',
  cream: '#FCFBF6',
  creamOutline: '#DDD0C4',
  waitingTint: '#FFF8E1',
  error: '#C62828',
  errorTint: '#FEF2F2',
  link: '#0277BD',
  text: '#222222',
  secondary: '#666666',
  hairline: '#EEEEEE',
  track: '#F5F5F5',
  disabled: '#DDDDDD',
  scrim: 'rgba(0, 0, 0, 0.5)',
  overPicture: 'rgba(34, 34, 34, 0.85)',
  clear: 'transparent',
} as const;

/** The colours of text and icons. */
export const inks = {
  text: colors.text,
  secondary: colors.secondary,
  action: colors.action,
  brown: colors.brown,
  error: colors.error,
  link: colors.link,
  white: colors.page,
} as const;
export type Ink = keyof typeof inks;

/** What a chip, a notice or an icon disc says about its subject. */
export const tones = {
  success: { ink: 'action', fill: colors.actionTint },
  waiting: { ink: 'brown', fill: colors.waitingTint },
  error: { ink: 'error', fill: colors.errorTint },
  neutral: { ink: 'secondary', fill: colors.track },
} as const;
export type Tone = keyof typeof tones;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20 } as const;
export const radius = { sm: 8, md: 12, lg: 20, round: 999 } as const;
export const sizes = { header: 52, tabBar: 80, target: 44, button: 48, column: 640, wide: 1000 } as const;

export const fonts = { regular: 'NotoSansDevanagari-Regular', bold: 'NotoSansDevanagari-SemiBold' } as const;

// Devanagari's vowel marks need taller lines than Latin does.
/** Words that share one row in fixed columns follow the system's text size only this far, or they would break. */
export const tightText = { maxFontSizeMultiplier: 1.2 } as const;

export const typeScale = {
  caption: { fontSize: 12, lineHeight: 18 },
  body: { fontSize: 14, lineHeight: 21 },
  lead: { fontSize: 16, lineHeight: 24 },
  title: { fontSize: 20, lineHeight: 30 },
  display: { fontSize: 26, lineHeight: 38 },
} as const;
