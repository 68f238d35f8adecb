import { fireEvent, render, screen } from '@testing-library/react-native';
import { colors } from '@/constants/theme';
import { BarChart } from './BarChart';
import { ScoreGauge } from './ScoreGauge';
import { TrendChart } from './TrendChart';

const hidden = { includeHiddenElements: true };
const rupees = (value) => `₹${value}`;
const drawn = () => screen.UNSAFE_queryAllByType('Path').map((path) => path.props);

function show(chart, width = 300) {
  render(chart);
  fireEvent(screen.getByTestId('plot'), 'layout', { nativeEvent: { layout: { width } } });
}

const months = [
  { label: 'Oct', values: [40] },
  { label: 'Nov', values: [null] },
  { label: 'Dec', values: [0] },
];

test('a month without data is a gap, and a month of zero is labelled', () => {
  show(<BarChart bars={months} format={rupees} />);
  expect(drawn().filter(({ style }) => style === 'fill')).toHaveLength(2);
  expect(screen.getByText('Nov', hidden)).toBeTruthy();
  expect(screen.getByText('₹0', hidden)).toBeTruthy();
});

test('a tap reports the month, and the selected one is darker', () => {
  const onSelect = jest.fn();
  show(<BarChart bars={months} format={rupees} selected={0} onSelect={onSelect} />);
  fireEvent.press(screen.getByLabelText('Dec: ₹0'));
  expect(onSelect).toHaveBeenCalledWith(2);
  expect(
    drawn()
      .slice(1)
      .map(({ color }) => color),
  ).toEqual([colors.action, colors.bar]);
});

test('figures too wide for their bars are left to a tap', () => {
  show(
    <BarChart
      bars={[{ label: 'Oct', values: [184000, 176000] }]}
      seriesNames={['In', 'Out']}
      format={rupees}
    />,
    50,
  );
  expect(screen.queryByText('₹184000', hidden)).toBeNull();
  fireEvent.press(screen.getByRole('button'));
  expect(screen.getByText('Oct: In ₹184000, Out ₹176000')).toBeTruthy();
});

test('a trend spells out its latest point, then the tapped one', () => {
  const points = [
    { label: '4 Jan', value: 59, low: 57, high: 62 },
    { label: '5 Jan', value: 60 },
    { label: '6 Jan', value: null },
  ];
  show(<TrendChart points={points} format={rupees} reference={{ name: 'MSP', value: 50 }} />);
  expect(screen.getByText('5 Jan: ₹60')).toBeTruthy();
  expect(screen.getByText('MSP ₹50')).toBeTruthy();
  fireEvent.press(screen.getByLabelText(/^4 Jan/));
  expect(screen.getByText('4 Jan: ₹59 (₹57 – ₹62)')).toBeTruthy();
});

test.each([
  ['one price', <TrendChart key="trend" points={[{ label: '4 Jan', value: 59 }]} format={rupees} />],
  ['only zero', <BarChart key="bars" bars={months.slice(2)} format={rupees} />],
])('%s can still be drawn', (_, chart) => {
  show(chart);
  expect(drawn().length).toBeGreaterThan(1);
  expect(
    drawn()
      .map(({ path }) => path)
      .join(),
  ).not.toMatch(/NaN|Infinity/);
});

test.each([
  [null, 0],
  [300, 0],
  [779, 30],
  [900, 37],
])('a score of %s lights %i ticks', (score, lit) => {
  render(<ScoreGauge score={score} min={300} max={900} label="Credit score" />);
  expect(drawn().filter(({ color }) => color === colors.bar)).toHaveLength(lit);
});
