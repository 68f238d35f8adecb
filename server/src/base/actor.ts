import type { Scope } from '@agri/core/contract/endpoint';
import type { Language } from '@agri/core/locales/languages';
import type { Role } from '@agri/core/rules/businesses';
import { type Obstacle, obstacle, refuse } from './refusal';
import type { Business, User } from './tables/accounts';

/** Whoever is signed in, and the language that this request is answered in. */
export interface Actor {
  user: User;
  business: Business | null;
  language: Language;
  token_digest: string;
}

/** A user who has a business. */
export interface Member extends Actor {
  business: Business;
}

export function holds(actor: Actor, scope: Scope): boolean {
  return actor.user.scopes.includes(scope);
}

/** Status gates only new trade and borrowing. */
export function whyUnverified(business: Business | null): Obstacle | null {
  if (business?.status === 'verified') return null;
  return obstacle('not_verified', { context: business?.status ?? 'no_business' });
}

export function requireRole(actor: Member, role: Role): void {
  if (!actor.business.roles.includes(role)) refuse('wrong_role', { context: role });
}
