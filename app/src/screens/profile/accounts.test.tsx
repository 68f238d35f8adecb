import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '@/testing/render';
import { me } from '@/testing/server';
import BusinessSetupScreen from '../auth/BusinessSetupScreen';
import ProfileTab from './ProfileTab';

test('Business Setup checks the GSTIN against the PAN before it sends anything', async () => {
  const requests = await renderScreen(<BusinessSetupScreen />, {
    answers: { 'GET /me': { ...me(), business: null } },
  });
  fireEvent.changeText(await screen.findByLabelText('PAN'), 'ZZZCN0002B');
  fireEvent.changeText(screen.getByLabelText('GSTIN'), '27ZZZCK0001A1ZU');
  fireEvent.press(screen.getByText('Submit for verification'));
  expect(await screen.findByText('This GSTIN does not contain the PAN that you entered.')).toBeTruthy();
  expect(JSON.stringify(requests)).not.toContain('/businesses');

  fireEvent.press(screen.getByLabelText('I am not registered for GST'));
  await screen.findByText('Correct the fields marked in red.');
  expect(screen.queryByLabelText('GSTIN')).toBeNull();
});

test('Profile shows the business and four digits of its account, in Hindi', async () => {
  const session = me(
    { legal_name: 'Tapti Agro Mills', bank_ifsc: 'ZZZZ0000002', bank_account_last4: '4822' },
    { language: 'hi' },
  );
  await renderScreen(<ProfileTab />, { language: 'hi', answers: { 'GET /me': session } });
  expect(await screen.findByText('Tapti Agro Mills')).toBeTruthy();
  expect(screen.getByText('••••4822 · ZZZZ0000002')).toBeTruthy();
  expect(screen.getByText('कारोबार की जानकारी')).toBeTruthy();
});
