import { createHash } from 'node:crypto';
import type { Access } from '@agri/core/contract/endpoint';
import { type Language, LANGUAGE_CODES } from '@agri/core/locales/languages';
import { eq, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';
import { type Actor, holds, whyUnverified } from '../actor';
import type { Db } from '../database/database';
import { ensureClear, refuse } from '../refusal';
import { prepared } from '../rows';
import { businesses, sessions, users } from '../tables/accounts';

declare module 'fastify' {
  interface FastifyRequest {
    actor: Actor | null;
  }
}

/** A token is 256 random bits, so a plain hash is enough to store it by. */
export function digestOfToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

/** The language that the request asks for, or else the user's own. */
export function languageOf(request: FastifyRequest, own: Language = 'en'): Language {
  return (new Negotiator(request.raw).language([own, ...LANGUAGE_CODES]) as Language | undefined) ?? own;
}

const signedIn = prepared((db) =>
  db
    .select({ user: users, business: businesses })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.user_id))
    .leftJoin(businesses, eq(businesses.id, users.business_id))
    .where(eq(sessions.token_digest, sql.placeholder('token_digest'))),
);

/** Finds who is calling, and refuses them unless they have the access that the endpoint declares. */
export async function admit(db: Db, request: FastifyRequest, access: Access): Promise<void> {
  if (access === 'public') return;
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? refuse('sign_in_needed');
  const token_digest = digestOfToken(token);
  const [account = refuse('sign_in_needed')] = await signedIn(db, { token_digest });
  const actor = { ...account, token_digest, language: languageOf(request, account.user.language) };
  request.actor = actor;

  if (access === 'user') return;
  if (access === 'business' || access === 'verified') {
    if (actor.user.staff) refuse('staff_cannot_trade');
    if (access === 'verified' || !actor.business) ensureClear(whyUnverified(actor.business));
  } else if (!actor.user.staff || (access !== 'staff' && !holds(actor, access))) {
    refuse('not_found');
  }
}
