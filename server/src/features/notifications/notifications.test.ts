import { expect, test, vi } from 'vitest';
import { transact } from '../../base/context';
import { openBusiness } from '../../demo/steps/accounts';
import { openStage } from '../../testing/stage';
import { notify } from './notify';
import { sendUrgentNotices } from './send-urgent';

async function openReader() {
  const stage = await openStage();
  const reader = await openBusiness(stage);
  await stage.runJobs();
  stage.sms.sent.length = 0;
  const tell = (notice = {}, to = reader.id) =>
    transact(stage.services, (ctx) =>
      notify(ctx, to, { kind: 'payouts_released', opens: 'finance', urgent: true, ...notice }),
    );
  return { stage, reader, tell };
}

test('the inbox pages, is worded for its reader, and is marked read by nobody else', async () => {
  const { stage, reader, tell } = await openReader();
  const other = await openBusiness(stage);
  await tell();
  const unread = async () => (await reader.call('GET /home')).unread_notifications;

  const first = await reader.call('GET /notifications', { query: { limit: 1 } });
  expect(first.items).toMatchObject([{ text: 'Your payouts are no longer on hold.', read_at: null }]);
  const second = await reader.call('GET /notifications', {
    query: { cursor: first.next_cursor },
    headers: { 'accept-language': 'hi' },
  });
  expect(second).toMatchObject({ items: [{ text: expect.stringContaining('सत्यापित') }], next_cursor: null });

  const body = { id: first.items[0].id };
  await other.call('POST /notifications/read', { body });
  expect(await unread()).toBe(2);
  await reader.call('POST /notifications/read', { body });
  expect(await unread()).toBe(1);
  await reader.call('POST /notifications/read', { body: {} });
  expect([await unread(), (await other.call('GET /home')).unread_notifications]).toEqual([0, 1]);
});

test('urgent notices go once by SMS, in the user’s language, unless their topic is muted', async () => {
  const { stage, reader, tell } = await openReader();
  await reader.call('PATCH /me', { body: { language: 'hi' } });
  await reader.call('PUT /notifications/choices', { body: { muted_topics: ['orders'] } });
  await tell();
  await tell({ urgent: false });
  await tell({ opens: 'order' });
  await stage.runJobs();
  await stage.advance(1);
  expect(stage.sms.sent).toMatchObject([
    { phone: reader.phone, text: 'Agri Market: आपके भुगतान पर लगी रोक हट गई है।' },
  ]);
});

test('two servers share a backlog without sending anything twice', async () => {
  const { stage, reader, tell } = await openReader();
  await tell({}, Array(60).fill(reader.id));
  await Promise.all([sendUrgentNotices.run(stage.services), sendUrgentNotices.run(stage.services)]);
  expect(stage.sms.sent).toHaveLength(60);
  expect(new Set(stage.sms.sent.map(({ id }) => id)).size).toBe(60);
});

test('a failed SMS is tried again, but not at night if it is about a loan, and not once it is stale', async () => {
  const { stage, tell } = await openReader();
  const failOnce = async (notice) => {
    vi.spyOn(stage.sms, 'send').mockRejectedValueOnce(new Error('down'));
    await tell(notice);
    await stage.runJobs();
  };
  const sentAfter = async (hours) => {
    await stage.advance(hours);
    return stage.sms.sent.length;
  };

  await failOnce();
  expect([await sentAfter(0), await sentAfter(0.1)]).toEqual([0, 1]);

  await failOnce({ opens: 'loan' });
  expect([await sentAfter(10), await sentAfter(11)]).toEqual([1, 2]);

  await failOnce();
  stage.clock.moveTo(new Date('2027-01-09T05:30:00Z'));
  expect([await sentAfter(0), await sentAfter(1)]).toEqual([2, 2]);
});
