import { violatedConstraint } from '../../base/database/database';
import { refuse } from '../../base/refusal';

/** Turns the database's guard on a UTR that is already in use into a refusal. */
export async function withUnusedUtr<Result>(write: PromiseLike<Result>): Promise<Result> {
  try {
    return await write;
  } catch (error) {
    if (violatedConstraint(error) === 'utr_used_once') refuse('utr_already_used');
    throw error;
  }
}
