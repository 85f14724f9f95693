/**
 * One feature's words. Keys are flat (`'status.open'` is one key), `{{name}}` is filled in, and a pair ending in
 * `_one` and `_other` is chosen by `count`. Spanish must have exactly the keys that English has.
 */
export const defineTexts = <Key extends string>(texts: {
  en: Record<Key, string>;
  es: Record<NoInfer<Key>, string>;
}) => texts;
