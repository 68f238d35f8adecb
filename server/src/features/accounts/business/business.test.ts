import { expect, test } from 'vitest';
import { openBusiness } from '../../../demo/steps/accounts';
import { openStage } from '../../../testing/stage';
test('opens', async () => {
  const stage = await openStage();
  const b = await openBusiness(stage);
  await openBusiness(stage, { verified: false });
  await openBusiness(stage, { country: 'AE' });
  await openBusiness(stage, { registered: false });
  expect((await b.call('GET /me')).business.status).toBe('verified');
});
