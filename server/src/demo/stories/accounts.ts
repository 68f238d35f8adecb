import { CAST } from '../cast';
import { inventedIdentity } from '../stage';
import { openBusiness, sampleSubmission } from '../steps/accounts';
import { uploadPaper } from '../steps/files';
import type { Story } from '../story';

const applicantsWait: Story = async function* (stage) {
  yield stage.daysAgo(2);
  const turnedDown = await openBusiness(stage, {
    phone: '+919000000031',
    legal_name: 'Narmadakant Traders',
    roles: ['supplier'],
    location: { line: 'Shop 4, Krishi Upaj Mandi', district: 'Harda', state: '23', pin: '461331' },
    verified: false,
  });
  await stage.staff.call('POST /ops/businesses/:id/reject', {
    params: { id: turnedDown.id },
    body: { reason: 'The cancelled cheque is missing. Add it and submit again.' },
  });

  // A second registration of the same company, which the desk points out.
  const { pan, gstin } = inventedIdentity(90_001, '24');
  const company = { legal_name: 'Suvarnarekha Foods', type: 'processor' as const, pan };
  await openBusiness(stage, {
    ...company,
    phone: '+919000000032',
    gstin: inventedIdentity(90_001, '27').gstin,
  });
  await openBusiness(stage, {
    ...company,
    phone: '+919000000033',
    gstin,
    location: { line: 'Plot 18, GIDC Estate', district: 'Mehsana', state: '24', pin: '384002' },
    commodity_ids: ['cumin', 'fennel'],
    verified: false,
  });

  yield stage.daysAgo(1);
  await openBusiness(stage, {
    phone: '+919000000034',
    legal_name: 'Shivar Mala Farm',
    type: 'farmer',
    location: { line: 'Gat 212, Ausa Road', district: 'Latur', state: '27', pin: '413520' },
    commodity_ids: ['soybean', 'tur'],
    registered: false,
    verified: false,
  });
  await openBusiness(stage, {
    // From the range that the United Kingdom keeps for fiction.
    phone: '+447700900035',
    legal_name: 'Saffronquay Imports Ltd',
    country: 'GB',
    address_line: 'Unit 5, Dock Road',
    district: 'Felixstowe',
    commodity_ids: ['turmeric', 'cumin', 'basmati-rice'],
    verified: false,
  });
};

const accountChangeWaits: Story = async function* (stage) {
  yield stage.daysAgo(2);
  const legal_name = 'Godakath Kisan Producers';
  const fpo = await openBusiness(stage, {
    phone: '+919000000036',
    legal_name,
    type: 'fpo',
    roles: ['supplier'],
    location: { line: 'Plot 36, Market Yard', district: 'Nanded', state: '27', pin: '431601' },
  });

  yield stage.daysAgo(1);
  const account = { bank_ifsc: 'ZZZZ0004410', bank_account: '60210004417730' };
  const cheque = await uploadPaper(fpo, 'Cancelled cheque', [
    legal_name,
    `IFSC: ${account.bank_ifsc}`,
    `Account: ${account.bank_account}`,
  ]);
  await fpo.call('POST /business/bank-change/code');
  const code = stage.sms.lastCode(fpo.phone) ?? '';
  await fpo.call('POST /business/bank-change', { body: { ...account, code, documents: [cheque] } });
};

/** Nobody leaves a year of notices unread, or waits a year to be verified. */
const castKeepsUp: Story = async function* (stage) {
  yield stage.daysAgo(2);
  for (const member of Object.values(stage.cast)) await member.call('POST /notifications/read', { body: {} });

  yield stage.daysAgo(1);
  const { pending } = stage.cast;
  const { gstin, pan } = await pending.call('GET /business');
  await pending.call('PUT /business', {
    body: sampleSubmission({ ...CAST.pending, gstin: gstin ?? '', pan: pan ?? '' }),
  });
};

export const accountsStories: Story[] = [applicantsWait, accountChangeWaits, castKeepsUp];
