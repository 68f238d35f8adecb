import { bulkQuantityRule } from '@agri/core/rules/fields';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useWrite } from '@/api/writes';
import { renderScreen } from '@/testing/render';
import { me, NO_ANSWER, refusal } from '@/testing/server';
import { FormSheet, NumberField, useForm } from '.';

const closed = jest.fn();

function Request({ draft, durable }: { draft?: string; durable?: boolean }) {
  const order = useWrite('POST /orders', { durable });
  const form = useForm({
    initial: { qty: '' },
    rules: { qty: bulkQuantityRule },
    draft,
    onSubmit: (body) => order.send({ body }),
  });
  return (
    <FormSheet screen title="Request" form={form} submitLabel="Send" onClose={closed}>
      <NumberField label="Quantity" {...form.field('qty')} />
    </FormSheet>
  );
}

const type = (qty) => act(async () => fireEvent.changeText(screen.getByLabelText('Quantity'), qty));
const keysOf = (requests) =>
  requests.filter(({ call }) => call === 'POST /orders').map(({ headers }) => headers['Idempotency-Key']);

async function send(qty) {
  await type(qty);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Send' })));
  await waitFor(() => expect(screen.getByLabelText('Send')).not.toBeBusy());
}

it('shows a rule’s problem, and sends nothing', async () => {
  const requests = await renderScreen(<Request />);
  await send('9');
  expect(screen.getByText('The minimum is 10 quintals.')).toBeOnTheScreen();
  expect(keysOf(requests)).toEqual([]);
});

it('shows the server’s word on a field until it is changed', async () => {
  await renderScreen(<Request />, {
    answers: { 'POST /orders': refusal(422, 'Check this.', { qty: 'Only 50 left.' }) },
  });
  await send('60');
  expect(screen.getByText('Only 50 left.')).toBeOnTheScreen();
  await type('50');
  expect(screen.queryByText('Only 50 left.')).toBeNull();
});

it('repeats a key only while the same write is unanswered', async () => {
  const answer = jest.fn().mockReturnValue(NO_ANSWER);
  const requests = await renderScreen(<Request />, { answers: { 'POST /orders': answer } });
  await send('20');
  await send('30');
  answer.mockReturnValue({});
  await send('30');
  await send('30');
  const [first, changed, retried, next] = keysOf(requests);
  expect(retried).toBe(changed);
  expect(new Set([first, changed, next]).size).toBe(3);
});

it('keeps a draft and a durable key when the form is closed', async () => {
  const open = () =>
    renderScreen(<Request draft="request" durable />, { answers: { 'POST /orders': NO_ANSWER } });
  const before = await open();
  await send('20');
  screen.unmount();
  const after = await open();
  await screen.findByDisplayValue('20');
  await send('20');
  expect(keysOf(after)).toEqual([keysOf(before)[0]]);
});

it('words the verification prompt for a suspended business on 403', async () => {
  await renderScreen(<Request />, {
    answers: { 'GET /me': me({ status: 'suspended' }), 'POST /orders': refusal(403, 'No.') },
  });
  await send('20');
  expect(await screen.findByText('Your business is suspended')).toBeOnTheScreen();
});

it('cannot be sent offline, and asks before it loses typing', async () => {
  await renderScreen(<Request />);
  await type('20');
  act(() => onlineManager.setOnline(false));
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(closed).not.toHaveBeenCalled();
  fireEvent.press(screen.getByRole('button', { name: 'Discard' }));
  expect(closed).toHaveBeenCalled();
});
