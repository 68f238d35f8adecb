import { expect, test } from 'vitest';
import { assemble } from '../../assemble';
import { openStage } from '../../testing/stage';
import { readConfig } from '../config';

const TOKEN = 'only-the-operator-knows';

test('metrics are off by default, and with a token are for its holder alone', async () => {
  const stage = await openStage();
  const { services } = stage;
  const { server } = await assemble({ ...services, config: { ...services.config, metricsToken: TOKEN } });
  const read = (from, token?: string) =>
    from.inject({ url: '/metrics', headers: token ? { authorization: `Bearer ${token}` } : {} });

  expect((await read(stage.server, TOKEN)).statusCode).toBe(404);
  for (const token of [undefined, 'guess', stage.staff.token])
    expect((await read(server, token)).statusCode).toBe(404);

  await server.inject('/orders/a-private-address');
  const { body } = await read(server, TOKEN);
  expect(body).toContain(
    'http_request_duration_seconds_count{method="GET",route="/orders/:id",status="401"} 1',
  );
  expect(body).toContain('process_resident_memory_bytes');
  expect(body).not.toContain('a-private-address');
});

test('a token short enough to guess is refused', () => {
  expect(() => readConfig({ mode: 'serve' }, { METRICS_TOKEN: 'secret' })).toThrow('METRICS_TOKEN');
});
