import { randomInt } from 'node:crypto';
import { setTimeout as wait } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { openBusyMarket } from '../testing/crashes/busy-market';
import { ownPostgres } from '../testing/crashes/own-postgres';
import { canMount, smallDisk } from '../testing/crashes/small-disk';
import { scratchFolder, scratchPostgres } from '../testing/scratch';

const KILLS = Number(process.env.SOAK_KILLS ?? 50);
const MOVES_MONEY = /payment/;

test.each([
  ['the embedded database', () => undefined],
  ['PostgreSQL', scratchPostgres],
])(`on %s, ${KILLS} kills in mid-write lose nothing and repeat nothing`, async (_name, openUrl) => {
  const market = await openBusyMarket(await scratchFolder(), await openUrl());
  for (let kill = 0; kill < KILLS; kill++) {
    await market.next('200', randomInt(1, 20));
    await market.next('write', 1, kill % 2 ? MOVES_MONEY : undefined);
    await wait(randomInt(150));
    await market.server.stop('SIGKILL');
    await market.server.start();
  }
  await market.closeAndCheck();
});

test('while PostgreSQL restarts under load the server answers 503, and it recovers by itself', async () => {
  const postgres = await ownPostgres();
  const market = await openBusyMarket(await scratchFolder(), postgres.url);
  for (const mode of ['fast', 'immediate', 'fast', 'immediate', 'fast', 'immediate'] as const) {
    await market.next('200', 30);
    await postgres.stop(mode);
    expect(JSON.parse(await market.next('503'))).toMatchObject({ code: 'unavailable' });
    expect((await fetch(`${market.server.origin}/health`)).status).toBe(503);
    await postgres.start();
  }
  await market.closeAndCheck();
});

test.runIf(canMount())('a full disk is named as such, breaks no record, and needs only space', async () => {
  const disk = await smallDisk();
  const market = await openBusyMarket(disk.folder);
  for (let time = 0; time < 3; time++) {
    await market.next('200', 30);
    await disk.fill();
    expect(JSON.parse(await market.next('507', 30))).toMatchObject({ code: 'disk_full' });
    await disk.free();
  }
  await market.closeAndCheck();
});
