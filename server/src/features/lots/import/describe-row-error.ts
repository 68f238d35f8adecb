import type { Language } from '@agri/core/locales/languages';
import { formatsIn, say } from '../../../base/words';
import type { CellError } from './read-lot-row';
import type { RowError } from './read-lot-rows';

function describeCell(language: Language, error: CellError): string {
  const column = say(language, `sheets.columns.${error.column}`);
  const advice =
    'problem' in error
      ? say(language, `problems.${error.problem}`, error.params)
      : say(language, `sheets.cells.${error.fault}`, {
          names: error.candidates?.map((id) => formatsIn(language).commodity(id)).join(' / '),
        });
  return say(language, error.value ? 'sheets.filledCell' : 'sheets.blankCell', {
    column,
    value: error.value,
    advice,
  });
}

/** Names each wrong cell of a row, what it holds and what to put there. */
export function describeRowError(
  language: Language,
  { row, cells }: RowError,
): { row: number; message: string } {
  return {
    row,
    message:
      cells.map((cell) => describeCell(language, cell)).join(' ') || say(language, 'sheets.extraCells'),
  };
}
