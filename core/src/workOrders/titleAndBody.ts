const MAX_TITLE_LETTERS = 99;

/** Free text as a work order: its first line is the title, and nothing of it is lost. */
export function titleAndBody(text: string) {
  const [firstLine = '', ...rest] = text.trim().split('\n');
  const letters = [...firstLine.trim()];
  if (letters.length <= MAX_TITLE_LETTERS)
    return { title: letters.join(''), description: rest.join('\n').trim() };
  return { title: `${letters.slice(0, MAX_TITLE_LETTERS).join('').trimEnd()}…`, description: text.trim() };
}
