import { expect, test } from './harness';

test('the root leads to the app, which calls no other host and stays signed in over a restart', async ({
  server,
  signIn,
}) => {
  const page = await signIn('buyer');
  const origins = new Set<string>();
  page.on('request', (request) => {
    if (request.url().startsWith('http')) origins.add(new URL(request.url()).origin);
  });
  const tabs = page.getByRole('tab', { name: 'Orders' });
  await expect(tabs).toBeVisible();

  await server.stop();
  await server.start();
  const me = page.waitForResponse('/me');
  await page.goto('/');

  await expect(page).toHaveURL(/\/app\//);
  expect((await me).status()).toBe(200);
  await expect(tabs).toBeVisible();
  expect([...origins]).toEqual([server.url]);
});
