import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { queryClient, refreshAnswers } from '@/api/cache';
import { signOut } from '@/api/sign-in';
import '@/testing/render';
import { me, NO_ANSWER, NOW, refusal, serve } from '@/testing/server';
import { App } from './App';

const SENT = { phone: '+919000000011', resend_in_seconds: 30 };
const press = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

async function openSignedIn(answers = {}) {
  await SecureStore.setItemAsync('agri.token', 'kept-token');
  const requests = serve(answers);
  render(<App />);
  return requests;
}

describe('signing in', () => {
  it('shows a wrong code inline, then keeps the token in the secure store alone', async () => {
    const requests = serve({
      'POST /auth/request-code': SENT,
      'POST /auth/verify': ({ body }) =>
        body.code === '482719' ? { token: 'secret-token' } : refusal(401, 'That code is wrong.'),
    });
    render(<App />);
    await type('Mobile number', '90000 00011');
    await press('button', 'Send code');
    await type('6-digit code', '111111');
    await press('button', 'Verify and continue');
    expect(await screen.findByRole('alert')).toHaveTextContent('That code is wrong.');

    await type('6-digit code', '४८२ ७१९');
    await press('button', 'Verify and continue');
    await screen.findByText('Tapti Agro Mills');
    expect(await SecureStore.getItemAsync('agri.token')).toBe('secret-token');
    expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(
      'secret-token',
    );
    expect(requests.find(({ call }) => call === 'GET /me').headers.Authorization).toBe('Bearer secret-token');
  });

  it('offers a retry when the server cannot be reached, and nothing of the demo', async () => {
    serve({ 'POST /auth/request-code': jest.fn().mockReturnValueOnce(NO_ANSWER).mockReturnValue(SENT) });
    render(<App />);
    await type('Mobile number', '9000000011');
    await press('button', 'Send code');
    await screen.findByText(/cannot reach Agri Market/);
    await press('button', 'Try again');
    expect(await screen.findByText('+91 90000 00011')).toBeOnTheScreen();
    expect(screen.queryByText(/demo/i)).toBeNull();
  });
});

describe('a kept sign-in', () => {
  it('opens the five tabs, and gives a supplier three segments', async () => {
    await openSignedIn();
    for (const name of ['Orders', 'Finance', 'Support', 'Profile', 'Market']) {
      await press('tab', name);
      expect(await screen.findByRole('tab', { name, selected: true })).toBeOnTheScreen();
    }
    await press('tab', 'Supplier');
    expect(await screen.findByRole('tab', { name: 'My Lots', selected: true })).toBeOnTheScreen();
    expect(screen.queryByText('This screen could not be shown')).toBeNull();
  });

  it('leads from an open action to its role and segment', async () => {
    const open_actions = [{ kind: 'requirements_to_quote', role: 'supplier', count: 3 }];
    await openSignedIn({ 'GET /home': { open_actions, unread_notifications: 0, now: NOW } });
    await press('button', '3 requirements to quote');
    fireEvent.press((await screen.findAllByRole('button', { name: /3 requirements to quote/ })).at(-1));
    expect(await screen.findByRole('tab', { name: /^Requirements/, selected: true })).toBeOnTheScreen();
  });

  it('shows why a business was rejected', async () => {
    await openSignedIn({
      'GET /me': me({ status: 'rejected', rejection_reason: 'The PAN card is blurred.' }),
    });
    expect(
      await screen.findByRole('button', { name: 'Not verified: The PAN card is blurred.' }),
    ).toBeOnTheScreen();
  });

  it('shows staff only the desks of their scopes', async () => {
    await openSignedIn({
      'GET /me': me(null, { staff: true, scopes: ['credit'] }),
      'GET /ops/queues': { credit: 5 },
    });
    await screen.findByText('5');
    expect(screen.getByRole('button', { name: 'Loan book' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Verification|Payouts|Settings/ })).toBeNull();
  });

  it.each([
    ['the user signs out', () => signOut()],
    [
      'the server refuses the token',
      () => {
        serve({ 'GET /me': refusal(401, 'Sign in again.') });
        void refreshAnswers();
      },
    ],
  ])('is forgotten, with drafts and answers, when %s', async (_, end) => {
    await AsyncStorage.multiSet([
      ['draft:lot', '{}'],
      ['language', 'en'],
    ]);
    await openSignedIn();
    await screen.findByText('Tapti Agro Mills');
    act(end);
    await screen.findByLabelText('Mobile number');
    await waitFor(async () => expect(await AsyncStorage.getItem('draft:lot')).toBeNull());
    expect(await SecureStore.getItemAsync('agri.token')).toBeNull();
    expect(await AsyncStorage.getItem('language')).toBe('en');
    expect(JSON.stringify(queryClient.getQueriesData({}))).not.toContain('Tapti');
  });
});
