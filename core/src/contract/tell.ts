import { z } from 'zod';
import { toDecimal } from '../rules/decimal';
import { STATE_CODES } from '../rules/places';
import { FILE_KINDS } from '../rules/uploads';

// The fields of answers. An object drops whatever its schema does not name, so a private column cannot slip out.

/** Paise, kilograms or basis points, sent as rupees, quintals or percent with two places. */
export const decimal = z.int().transform(toDecimal).pipe(z.string());
export const moment = z
  .date()
  .transform((date) => date.toISOString())
  .pipe(z.string());
export const id = z.string();
export const day = z.string();
export const state = z.enum(STATE_CODES);
export const done = z.object({});

export const place = z.object({ line: z.string(), district: z.string(), state, pin: z.string() });

/** Addresses are relative to the server, and need no sign-in. All but an approved photo's soon expire. */
export const file = z.object({
  file_path: z.string(),
  kind: z.enum(FILE_KINDS),
  url: z.string(),
  thumbnail_url: z.string().nullable(),
});

export function page<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), next_cursor: z.string().nullable() });
}

/** What the reader can do with a record. One that is absent does not apply; `blocked` says why it must wait. */
export function actions<const Name extends string>(names: readonly [Name, ...Name[]]) {
  return z.partialRecord(z.enum(names), z.object({ blocked: z.string().nullable() }));
}
