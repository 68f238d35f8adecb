import type { z } from 'zod';

export const SCOPES = ['ops', 'credit', 'finance', 'admin'] as const;
export type Scope = (typeof SCOPES)[number];

/**
 * Who may call: anyone; anyone signed in; a user with a business; one whose business is verified; any member
 * of staff; or staff who hold one scope.
 */
export type Access = 'public' | 'user' | 'business' | 'verified' | 'staff' | Scope;

/**
 * One HTTP call, keyed in the contract as `METHOD /path`. Every schema runs forwards: a request's from what
 * was sent to paise, kilograms and dates, and an answer's from those to what is sent.
 */
export interface Endpoint {
  summary: string;
  access: Access;
  /** Needed only where a path parameter is not a record's id. */
  params?: z.ZodObject;
  query?: z.ZodObject;
  /** `file` is a multipart upload in the field of that name. */
  body?: z.ZodType | 'file';
  /** `file` is a download. */
  response: z.ZodType | 'file';
}

export type Endpoints = Record<string, Endpoint>;

/** A record as the app receives it. */
export type Received<Schema extends z.ZodType> = z.output<Schema>;
