import type { CellError } from './read-lot-row';
import type { RowError } from './read-lot-rows';

type Translate = (key: string, params?: Record<string, unknown>) => string;

function describeCell(t: Translate, error: CellError): string {
  const column = t(`sheets.columns.${error.column}`);
  const advice =
    'problem' in error
      ? t(`problems.${error.problem}`, error.params)
      : t(`sheets.cells.${error.fault}`, {
          names: error.candidates?.map((id) => t(`commodities.${id}`)).join(' / '),
        });
  return t(error.value ? 'sheets.filledCell' : 'sheets.blankCell', { column, value: error.value, advice });
}

/** Names each wrong cell of a row, what it holds and what to put there. */
export function describeRowError(t: Translate, { row, cells }: RowError): { row: number; message: string } {
  return { row, message: cells.map((cell) => describeCell(t, cell)).join(' ') || t('sheets.extraCells') };
}
