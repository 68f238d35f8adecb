import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '@/testing/render';
import { refusal } from '@/testing/server';
import LotFormScreen from './LotFormScreen';
import MyLotsTab from './MyLotsTab';

const CUMIN = {
  view: 'owner',
  id: '1',
  number: 2041,
  commodity_id: 'cumin',
  grade: 'A',
  variety: null,
  status: 'live',
  qty_available: '200.00',
  qty_sold: '0.00',
  ask_price: '22000.00',
  buyer_price: '24176.00',
  fee_waived: true,
  version: 1,
  location: { line: 'Market Yard', district: 'Latur', state: '27', pin: '413512' },
  proof_count: 0,
  proofs: [],
  thumbnail_url: null,
  actions: { edit: { blocked: null } },
};

test('My Lots shows each lot’s price, status and waiver, in Hindi', async () => {
  await renderScreen(<MyLotsTab />, {
    language: 'hi',
    answers: { 'GET /my-lots': { items: [CUMIN], next_cursor: null } },
  });
  expect(await screen.findByText('200 क्विंटल · खरीदार को ₹24,176')).toBeTruthy();
  expect(screen.getByText('जल्दी भुगतान मुफ़्त')).toBeTruthy();
});

test('an edit sends only what changed, and a new quantity stands once the supplier knows of a sale', async () => {
  let lot = CUMIN;
  const sent = [];
  await renderScreen(<LotFormScreen />, {
    params: { id: '1' },
    answers: {
      'GET /lots/1': () => lot,
      'PATCH /lots/1': ({ body }) => {
        sent.push(body);
        return { ...refusal(409, body.version === lot.version ? 'Fresh' : 'Stale'), code: 'lot_stock_moved' };
      },
    },
  });
  fireEvent.press(await screen.findByText('Enter in bags'));
  fireEvent.changeText(await screen.findByLabelText('Number of bags'), '300');
  expect(await screen.findByText('150 qtl')).toBeTruthy();

  lot = { ...CUMIN, qty_available: '180.00', version: 2 };
  for (const verdict of ['Stale', 'Fresh']) {
    fireEvent.press(screen.getByText('Save'));
    await screen.findByText(verdict);
  }
  expect(sent).toEqual([
    { qty_available: '150', version: 1 },
    { qty_available: '150', version: 2 },
  ]);
});
