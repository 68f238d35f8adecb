import { randomUUID } from 'node:crypto';
import type { Place } from '@agri/core/rules/places';
import { bigint, date, integer, jsonb, timestamp, uuid } from 'drizzle-orm/pg-core';

export const id = () => uuid().primaryKey().$defaultFn(randomUUID);

/** Counts up from `first`. People say it aloud, and lists sort by it. */
export const shortNumber = (first: number) =>
  integer().notNull().unique().generatedByDefaultAsIdentity({ startWith: first });

export const paise = () => bigint({ mode: 'number' });
export const kilograms = () => bigint({ mode: 'number' });
export const basisPoints = () => integer();

/** Always written from the injected clock, never from the database's own. */
export const moment = () => timestamp({ withTimezone: true, precision: 3 });

/** A calendar date in India. */
export const day = () => date({ mode: 'string' });

export const place = () => jsonb().$type<Place>();
