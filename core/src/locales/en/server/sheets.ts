export const sheets = {
  refusals: {
    sheet_empty: 'This file is empty.',
    sheet_old_xls:
      'This is an old Excel file (.xls), or one locked with a password. Save it as XLSX or CSV, with no password.',
    sheet_pdf: 'This is a PDF, and we read only spreadsheets. Use an XLSX or CSV file.',
    sheet_photo: 'This is a photo, and we read only spreadsheets. Use an XLSX or CSV file.',
    sheet_web_page:
      'This file is a web page or XML, whatever its name. Open it in Excel and save it as XLSX or CSV.',
    sheet_not_text: 'This is not a spreadsheet that we can read. Save it as XLSX or CSV UTF-8.',
    sheet_damaged: 'This Excel file is damaged or incomplete. Save it again as XLSX or CSV.',
    sheet_open_quote:
      'A quotation mark (") in this file is out of place, so its rows run together. Remove it, or save the file as XLSX.',
    sheet_too_big:
      'This file holds too much. We read up to 50,000 rows, and a workbook of up to 40 MB unpacked.',
    sheet_several_tables: 'This workbook has a table on more than one sheet. Put all the rows on one sheet.',
    import_no_header:
      'No row of headings was found. Add one with Commodity, Grade, Quantity and Price, or start from the template.',
    import_missing_column:
      'The headings in row {{row}} have no “$t(sheets.columns.{{column}})” column. Add it, or rename the one that holds it.',
    import_two_columns:
      'In row {{row}}, “{{first}}” and “{{second}}” name the same thing. Keep one of the two columns.',
    import_two_tables: 'Row {{row}} starts a second table with different headings. Keep one table in a file.',
    import_unit_in_title:
      'Row {{row}} speaks of kilograms or tonnes. Write the units in the headings, such as “Quantity (kg)” and “Price per quintal”.',
    import_no_lots: 'There are no lots under the headings. Add a row for each lot.',
    import_too_many: 'A file can hold at most {{max}} lots. Split it into smaller files.',
  },
  notices: {},
  statements: {
    goesToStaff: '{{cause}} The file goes to our staff unread, and they look at it themselves.',
    sheet_pdf: 'This is a PDF.',
    sheet_photo: 'This is a photo.',
    sheet_old_xls: 'This is an old Excel file (.xls), or one locked with a password.',
    statement_no_header: 'No row of headings with a date and amounts in rupees was found.',
    statement_no_entries: 'There are no transactions under the headings.',
    statement_bad_date: 'Row {{row}} has “{{value}}” where a date should be, with the day first.',
    statement_bad_amount: 'Row {{row}} has “{{value}}”, which cannot be read as one amount in rupees.',
    statement_no_amount: 'Row {{row}} has no amount.',
    statement_date_order:
      'The dates are out of order at row {{row}}. The file may hold two accounts, or dates with the month first.',
    statement_no_balance: 'Row {{row}} has no balance. The file may have been cut short.',
    statement_unclear_row:
      'Row {{row}} can be read in more than one way, and the balance does not settle it.',
    statement_balances_differ: 'From row {{row}} on, most balances do not follow from the amounts.',
  },
  columns: {
    commodity: 'Commodity',
    grade: 'Grade',
    quantity: 'Quantity',
    price: 'Price',
    unit: 'Unit',
    price_unit: 'Price unit',
    variety: 'Variety',
    line: 'Address',
    district: 'District',
    state: 'State',
    pin: 'PIN',
  },
  filledCell: '{{column}} “{{value}}”: {{advice}}',
  blankCell: '{{column}}: {{advice}}',
  extraCells:
    'This row has more cells than there are headings. Remove any comma from its numbers and text, or save the file as XLSX.',
  cells: {
    unknown_commodity: 'We do not know this crop. Use its name as the app shows it.',
    unsure_commodity: 'Write the crop’s name as the app shows it. Did you mean {{names}}?',
    unknown_grade: 'Write A, B or C.',
    unknown_state: 'Write the state’s full name, or its two-digit GST code.',
    unknown_unit: 'Write quintal, kg or tonne.',
    in_bags: 'Bags differ in weight. Give this in quintals, kg or tonnes.',
    two_units: 'The cell and its heading name different units. Keep one.',
    price_unit_missing:
      'The quantity is not in quintals, so say what this price is for: per quintal, per kg or per tonne.',
    too_fine: 'Round this to a whole kilogram, or a whole paisa per quintal.',
    unclear_point:
      'It is unclear whether the point marks thousands or decimals. Use at most two decimal places.',
    split_number: 'A comma seems to have split this number in two. Write it without commas.',
    part_address:
      'Give the address, district, state and PIN together, or leave all four empty to use your own address.',
    lost_letters: 'Some letters were lost when the file was saved. Save it as XLSX or CSV UTF-8.',
  },
};
