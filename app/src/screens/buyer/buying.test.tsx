import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '@/testing/render';
import { NOW } from '@/testing/server';
import OrderScreen from '../orders/OrderScreen';
import OrdersTab from '../orders/OrdersTab';
import LotScreen from './LotScreen';
import MarketTab from './MarketTab';

const page = (...items) => ({ items, next_cursor: null });
const LATUR = { district: 'Latur', state: '27' };
const SUPPLIER = { legal_name: 'Sonpatti FPO', type: 'fpo', district: 'Latur', verified_at: NOW };
const GOODS = {
  commodity_id: 'soybean',
  grade: 'A',
  variety: null,
  buyer_price: '5568.00',
  gst_pct: '5.00',
  freight_rate: '60.00',
  proofs: [],
};

const lot = {
  ...GOODS,
  id: 'lot-1',
  number: 2041,
  view: 'market',
  qty_available: '120.00',
  proof_count: 0,
  thumbnail_url: null,
  location: LATUR,
  sale_within_state: true,
  stock_confirmed_at: NOW,
  supplier: SUPPLIER,
  supplier_record: { new: true },
  actions: { request: { blocked: null } },
};

const order = {
  ...GOODS,
  id: 'order-1',
  number: 1087,
  view: 'buyer',
  status: 'quoted',
  waiting_for: 'buyer',
  round: 0,
  qty: '50.00',
  goods_amount: '278400.00',
  freight_amount: '3000.00',
  tax_amount: '14070.00',
  total_amount: '295470.00',
  expires_at: '2027-01-08T04:11:00.000Z',
  supplier: SUPPLIER,
  buyer: { legal_name: 'Tapti Agro Mills' },
  pickup: LATUR,
  location: { ...LATUR, line: 'Plot 4, MIDC' },
  actions: { confirm: { blocked: null } },
};

test('the Market shows each lot’s price, quantity, badge and proofs, in Hindi', async () => {
  await renderScreen(<MarketTab />, { language: 'hi', answers: { 'GET /lots': page(lot) } });
  for (const text of [/₹5,568/, '120 क्विंटल उपलब्ध', 'सत्यापित', '0 प्रमाण'])
    expect(await screen.findByText(text)).toBeTruthy();
});

test('Lot Detail gives the delivered total, and asks for no more than there is', async () => {
  const requests = await renderScreen(<LotScreen />, {
    params: { id: lot.id },
    answers: { 'GET /lots/lot-1': lot },
  });
  expect(await screen.findAllByText('₹2,95,470')).toHaveLength(2);
  fireEvent.changeText(screen.getByLabelText('Quantity'), '121');
  fireEvent.press(screen.getByText('Request order'));
  await screen.findAllByText('Only 120 quintals are available.');
  expect(requests.map(({ call }) => call)).not.toContain('POST /orders');
});

test('Orders says whose turn it is', async () => {
  await renderScreen(<OrdersTab />, { answers: { 'GET /orders': page(order), 'GET /shipments': page() } });
  expect(await screen.findByText('AM-1087')).toBeTruthy();
  expect(screen.getByText(/^Confirm within/)).toBeTruthy();
});

test('Order Detail confirms the total that it showed', async () => {
  const confirm = jest.fn(() => order);
  await renderScreen(<OrderScreen />, {
    params: { id: order.id },
    answers: { 'GET /orders/order-1': order, 'POST /orders/order-1/confirm': confirm },
  });
  fireEvent.press(await screen.findByText('Confirm order'));
  fireEvent.press(await screen.findByText('Confirm ₹2,95,470'));
  await waitFor(() => expect(confirm.mock.calls[0]?.[0].body).toEqual({ expected_total: '295470.00' }));
});
