import type { Language } from '@agri/core/locales/languages';
import type { Business } from '../../../base/tables/accounts';
import { say } from '../../../base/words';

/** Stands where typed words were, in a column that cannot be empty. */
export const ERASED = '—';

/** A business has one name for every reader, as it had before. */
const LANGUAGE_OF_NAMES: Language = 'en';

export const formerNameOf = ({ number }: Business) =>
  say(LANGUAGE_OF_NAMES, 'privacy.formerName', { number });
