import { escapeHtml } from '@keyround/core/values/html';

/** Markup that is ours. Anything else put into a page is escaped. */
export class Html {
  constructor(readonly markup: string) {}
}

type Piece = Html | string | number | false | null | undefined | readonly Piece[];

function markupOf(piece: Piece): string {
  if (piece instanceof Html) return piece.markup;
  if (typeof piece === 'string' || typeof piece === 'number') return escapeHtml(String(piece));
  return piece ? piece.map(markupOf).join('') : '';
}

/** Not named `html`, because Prettier would then add line breaks to text whose white space is printed. */
export const markup = (ours: TemplateStringsArray, ...pieces: Piece[]) =>
  new Html(ours.map((part, index) => part + markupOf(pieces[index])).join(''));
