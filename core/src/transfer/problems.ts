import type { ProblemEntries } from '../problems/entry';

export const transferProblems = {
  unreadable_file: {
    status: 422,
    en: 'This file cannot be read as a spreadsheet. Save it as CSV or XLSX, without a password.',
    es: 'Este archivo no se puede leer como hoja de cálculo. Guárdalo como CSV o XLSX, sin contraseña.',
  },
  empty_file: { status: 422, en: 'This file is empty.', es: 'Este archivo está vacío.' },
  too_many_rows: {
    status: 413,
    en: 'This file has more than {limit} rows. Split it into smaller files.',
    es: 'Este archivo tiene más de {limit} filas. Divídelo en archivos más pequeños.',
  },
  too_many_columns: {
    status: 413,
    en: 'This file has more than {limit} columns. Delete those that you don’t need.',
    es: 'Este archivo tiene más de {limit} columnas. Elimina las que no necesites.',
  },
  workbook_too_large: {
    status: 413,
    en: 'This workbook is over {limit} MB when unpacked. Save the sheet that you need as CSV.',
    es: 'Este libro ocupa más de {limit} MB al descomprimirlo. Guarda como CSV la hoja que necesitas.',
  },
  file_too_demanding: {
    status: 413,
    en: 'This file takes too much time or memory to read. Copy its table into a new file.',
    es: 'Leer este archivo exige demasiado tiempo o memoria. Copia su tabla en un archivo nuevo.',
  },
  // The rest are faults of one row or column, which an import lists in its reply.
  broken_quotes: {
    status: 422,
    en: 'A quotation mark opens here and is not closed at the end of its cell.',
    es: 'Aquí se abren unas comillas que no se cierran al final de su celda.',
  },
  extra_cells: {
    status: 422,
    en: 'This row has more cells than there are headings. Put quotes around text that holds the separator.',
    es: 'Esta fila tiene más celdas que encabezados. Pon entre comillas el texto que contenga el separador.',
  },
  which_sheet: {
    status: 422,
    en: 'Several sheets could be meant: {sheets}. Choose one.',
    es: 'Hay varias hojas posibles: {sheets}. Elige una.',
  },
  column_missing: {
    status: 422,
    en: 'The file has no such column, and it is needed.',
    es: 'El archivo no tiene esta columna, y es necesaria.',
  },
  column_repeated: {
    status: 422,
    en: 'Two columns have this heading. Choose one of them.',
    es: 'Hay dos columnas con este encabezado. Elige una.',
  },
  which_date_order: {
    status: 422,
    en: '“{value}” could have the day or the month first. Write dates as YYYY-MM-DD, or send day_first={field} or month_first={field}.',
    es: '«{value}» puede empezar por el día o por el mes. Escribe las fechas como AAAA-MM-DD, o envía day_first={field} o month_first={field}.',
  },
  which_decimal_mark: {
    status: 422,
    en: 'The mark in “{value}” could stand for decimals or thousands. Send decimal_point={field} or decimal_comma={field}.',
    es: 'El signo de «{value}» puede indicar decimales o miles. Envía decimal_point={field} o decimal_comma={field}.',
  },
  mixed_notation: {
    status: 422,
    en: '“{value}” is not written the same way as “{other}” in row {row}.',
    es: '«{value}» no está escrito igual que «{other}» en la fila {row}.',
  },
  unreadable_date: {
    status: 422,
    en: '“{value}” is not a date. Write it as YYYY-MM-DD.',
    es: '«{value}» no es una fecha. Escríbela como AAAA-MM-DD.',
  },
  unreadable_number: { status: 422, en: '“{value}” is not a number.', es: '«{value}» no es un número.' },
  unreadable_coordinate: {
    status: 422,
    en: '“{value}” is not a coordinate. Write it in degrees, like 40.7033.',
    es: '«{value}» no es una coordenada. Escríbela en grados, como 40,4168.',
  },
  unreadable_interval: {
    status: 422,
    en: '“{value}” is not an interval. Write it like “3 months” or “weekly”.',
    es: '«{value}» no es un intervalo. Escríbelo como «3 meses» o «semanal».',
  },
  unknown_word: {
    status: 422,
    en: '“{value}” is not one of: {choices}.',
    es: '«{value}» no es una de estas opciones: {choices}.',
  },
  unknown_name: {
    status: 422,
    en: '“{value}” was not found. Check the spelling, or add it to Keyround first.',
    es: 'No se encontró «{value}». Revisa cómo está escrito o añádelo antes a Keyround.',
  },
  shared_name: {
    status: 422,
    en: 'Several records are called “{value}”. Rename one in Keyround to tell them apart.',
    es: 'Hay varios registros llamados «{value}». Cambia el nombre de uno en Keyround para distinguirlos.',
  },
  shortened_code: {
    status: 422,
    en: 'The spreadsheet has cut a long code down to “{value}”. Format the column as text, and enter it again.',
    es: 'La hoja de cálculo ha reducido un código largo a «{value}». Da a la columna formato de texto y vuelve a escribirlo.',
  },
  repeated_row: {
    status: 422,
    en: '“{value}” is already in row {row}.',
    es: '«{value}» ya está en la fila {row}.',
  },
  own_role: {
    status: 422,
    en: 'An import cannot change your own role.',
    es: 'Una importación no puede cambiar tu propio rol.',
  },
} satisfies ProblemEntries;
