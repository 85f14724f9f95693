import type { Language, Translated } from '../values/language';
import { noticeKinds, type NoticeKind } from './kinds';

/** A push holds about 4 kB, and a notice is read at a glance. The record has the rest. */
const MAX_DETAIL_CHARS = 140;

type Detail = string | number | Translated;
type NamesIn<Text> = Text extends `${string}{${infer Name}}${infer Rest}` ? Name | NamesIn<Rest> : never;

/** What a kind's body needs filled in. */
export type DetailsOf<Kind extends NoticeKind> = Record<NamesIn<(typeof noticeKinds)[Kind]['en'][1]>, Detail>;
export type NoticeDetails = Record<string, Detail>;

function spell(detail: Detail, language: Language) {
  const text = typeof detail === 'object' ? detail[language] : String(detail);
  const characters = [...text.replace(/\s+/g, ' ')];
  const kept = characters.slice(0, MAX_DETAIL_CHARS).join('');
  return characters.length > MAX_DETAIL_CHARS ? `${kept.trimEnd()}…` : kept;
}

export function wordNotice(kind: NoticeKind, details: NoticeDetails, language: Language) {
  const [title, body] = noticeKinds[kind][language];
  return {
    title,
    body: body.replace(/\{(\w+)\}/g, (_, name: string) => spell(details[name] ?? '', language)),
  };
}
