import * as input from '../api/inputs';
import { refusedAs } from '../problems/validation';

export const MAX_ADDRESSES = 500;
const MAX_PASTED_CHARS = 100_000;
const MAX_QUOTED_CHARS = 60;

/**
 * The addresses in a pasted list, spreadsheet column or mail header, each once. Names beside an address are passed
 * over, but a line with none stays in, so that the check names it rather than leaving someone out.
 */
function addressesIn(pasted: string) {
  const found = pasted.split(/[\r\n]+/).flatMap((line) => {
    const words = line.split(/[\s,;:<>()"\u200b]+/).filter(Boolean);
    const addresses = words.filter((word) => /@|\w\.\w\w/.test(word));
    return addresses.length === 0 && words.length > 0
      ? line.trim()
      : addresses.map((word) => word.toLowerCase());
  });
  return [...new Set(found)];
}

export const pastedAddresses = input
  .text(MAX_PASTED_CHARS)
  .transform(addressesIn)
  .superRefine((addresses, check) => {
    const text = addresses.find((each) => !input.email.safeParse(each).success)?.slice(0, MAX_QUOTED_CHARS);
    if (text) check.addIssue({ code: 'custom', ...refusedAs('unreadable_address', { text }) });
  })
  .refine(({ length }) => length > 0, refusedAs('required'))
  .refine(({ length }) => length <= MAX_ADDRESSES, refusedAs('too_many', { limit: MAX_ADDRESSES }));
