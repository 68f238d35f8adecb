import type { RefusalBody } from '@agri/core/contract/index';
import type { ProblemCode } from '@agri/core/locales/en/problems';
import type { Language } from '@agri/core/locales/languages';
import type { Problem } from '@agri/core/rules/fields';
import { type CodeOf, type Params, say } from './words';

export type RefusalCode = CodeOf<'refusals'>;

/** Why something cannot be done. One rule both refuses a request and explains a disabled button. */
export interface Obstacle {
  code: RefusalCode;
  params: Params;
}

/** Every code that is not here is a conflict with the state of things: 409. */
const STATUSES: Partial<Record<RefusalCode, number>> = {
  sign_in_needed: 401,
  wrong_code: 401,
  not_verified: 403,
  not_found: 404,
  too_large: 413,
  file_too_large: 413,
  image_too_large: 413,
  invalid: 422,
  unreadable_request: 422,
  key_reused: 422,
  too_often: 429,
  too_many_codes: 429,
  upload_quota: 429,
  server_fault: 500,
  unavailable: 503,
  sms_failed: 503,
  disk_full: 507,
};

export class Refusal extends Error implements Obstacle {
  constructor(
    readonly code: RefusalCode,
    readonly params: Params = {},
    readonly fields: Record<string, Problem> = {},
    readonly status = STATUSES[code] ?? 409,
  ) {
    super(code);
  }

  bodyIn(language: Language): RefusalBody {
    const fields = Object.entries(this.fields).map(
      ([path, { problem, params }]) => [path, say(language, `problems.${problem}`, params)] as const,
    );
    const [first] = fields;
    if (!first) return { code: this.code, message: explain(language, this) };
    const message = fields.length === 1 ? first[1] : explain(language, this);
    return { code: this.code, message, fields: Object.fromEntries(fields) };
  }
}

export function obstacle(code: RefusalCode, params: Params = {}): Obstacle {
  return { code, params };
}

export function explain(language: Language, { code, params }: Obstacle): string {
  return say(language, `refusals.${code}`, params);
}

export function refuse(code: RefusalCode, params?: Params): never {
  throw new Refusal(code, params);
}

/** Refuses as bad input (422) where no one field is at fault, such as a file that cannot be read. */
export function refuseInput(code: RefusalCode, params?: Params): never {
  throw new Refusal(code, params, {}, 422);
}

/** Refuses as bad input (422), with the message beside the field at `path`. */
export function refuseField(path: string, problem: ProblemCode, params?: Problem['params']): never {
  throw new Refusal('invalid', {}, { [path]: { problem, params } });
}

export function ensureClear(inTheWay: Obstacle | null): void {
  if (inTheWay) refuse(inTheWay.code, inTheWay.params);
}

/** The first row of a query that includes ownership. A record that is someone else's is simply not found. */
export function found<Row>(rows: Row[]): Row {
  return rows[0] ?? refuse('not_found');
}

/** For `tell.actions`. An action is `false` if it does not apply, `null` if it can be taken, or else blocked. */
export function offer<Name extends string>(
  language: Language,
  actions: Record<Name, Obstacle | null | false>,
) {
  const offered: Partial<Record<Name, { blocked: string | null }>> = {};
  for (const name in actions) {
    const inTheWay = actions[name];
    if (inTheWay !== false) offered[name] = { blocked: inTheWay && explain(language, inTheWay) };
  }
  return offered;
}
