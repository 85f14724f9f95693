// The CSV library's own escaping goes by a value's first character alone, and would turn -5 into text. Text that
// already looks guarded gains another apostrophe, so that taking one off always gives the text back.
const FORMULA_START = /^'*([\t\r\n]|\s*[=+\-@＝＋－＠])/;

/** Text that no spreadsheet will run as a formula. */
export const withFormulaGuard = (text: string) => (FORMULA_START.test(text) ? `'${text}` : text);

export const withoutFormulaGuard = (text: string) =>
  text.startsWith("'") && FORMULA_START.test(text) ? text.slice(1) : text;
