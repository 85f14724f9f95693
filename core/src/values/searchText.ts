/** Text as search compares it: without case or accents. The database's `search_text` is its twin. */
export const searchText = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

export const holdsText = (text: string, typed = '') => searchText(text).includes(searchText(typed.trim()));
