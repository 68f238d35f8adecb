import { dayOf } from '@agri/core/rules/dates';
import { gathered } from './all-features';
import type { Db } from './base/database/database';
import { installation } from './base/tables/system';

/** Checks every feature's invariants against one view of the data, and describes each record that breaks one. */
export function findDiscrepancies(database: Db, time: Date): Promise<string[]> {
  return database.transaction(
    async (db) => {
      const [installed] = await db.select().from(installation);
      const now = installed?.demo_time ?? time;
      const found: string[] = [];
      for (const [rule, breaches] of Object.entries(gathered('invariants'))) {
        for (const { id } of await breaches({ db, now, today: dayOf(now) }))
          found.push(`Not true of ${id}: ${rule}`);
      }
      return found;
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
