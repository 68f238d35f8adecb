import type { RefusalBody } from '@agri/core/contract/index';
import { i18n } from '@/i18n';

/** Why a call did not succeed, in the user's language. `status` is 0 if no answer came. */
export class Refusal extends Error {
  readonly status: number;
  readonly code: string;
  readonly fields: Record<string, string>;
  readonly params: Record<string, string | number>;

  constructor(status: number, { code, message, fields = {}, params = {} }: RefusalBody) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields;
    this.params = params;
  }

  /** The server may have done the work all the same. */
  get uncertain(): boolean {
    return this.status === 0 || this.status >= 500;
  }
}

export function refusalOf(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  console.error(error);
  return new Refusal(0, { code: 'unexpected', message: i18n.t('common.unexpected') });
}

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: Refusal;
  }
}
