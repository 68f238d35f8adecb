export interface TextStyle {
  font: 'regular' | 'semibold';
  size: number;
  colour: string;
}

export const colours = {
  green: '#2E7D32',
  tint: '#E8F5E9',
  amber: '#FFCA28',
  brown: '#6C3B1C',
  red: '#C62828',
  text: '#222222',
  secondary: '#666666',
  rule: '#DDDDDD',
};

export const styles = {
  brand: { font: 'semibold', size: 12, colour: colours.green },
  stamp: { font: 'semibold', size: 9.5, colour: colours.red },
  title: { font: 'semibold', size: 20, colour: colours.text },
  heading: { font: 'semibold', size: 12, colour: colours.brown },
  body: { font: 'regular', size: 10, colour: colours.text },
  strong: { font: 'semibold', size: 10, colour: colours.text },
  label: { font: 'regular', size: 10, colour: colours.secondary },
  total: { font: 'semibold', size: 11, colour: colours.green },
  cell: { font: 'regular', size: 8.5, colour: colours.text },
  strongCell: { font: 'semibold', size: 8.5, colour: colours.text },
  small: { font: 'regular', size: 8.5, colour: colours.secondary },
} satisfies Record<string, TextStyle>;

/** Tall enough for Devanagari's marks above and below the line. */
export const lineHeight = (style: TextStyle) => style.size * 1.5;
