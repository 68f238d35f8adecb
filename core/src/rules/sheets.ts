/** Why a spreadsheet gave no rows. Each is also the code of a refusal that says what to do about it. */
export type SheetFault =
  | 'sheet_empty'
  | 'sheet_old_xls'
  | 'sheet_pdf'
  | 'sheet_photo'
  | 'sheet_web_page'
  | 'sheet_not_text'
  | 'sheet_damaged'
  | 'sheet_open_quote'
  | 'sheet_too_big'
  | 'sheet_several_tables';
