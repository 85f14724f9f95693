import type { ErrorBody } from '@keyround/core/problems/problem';

/**
 * Gives each message of a refusal to the shown field that holds its path (`site_ids.2` goes to `site_ids`).
 * What no field can show becomes the banner, so that no refusal passes unseen.
 */
export function placeErrors({ message, fields = {} }: ErrorBody, shownFields: readonly string[]) {
  const paths = Object.keys(fields);
  const holds = (field: string, path: string) => path === field || path.startsWith(`${field}.`);
  const underFields = shownFields.flatMap((field) => {
    const path = paths.find((each) => holds(field, each));
    return path === undefined ? [] : [{ field, message: fields[path] }];
  });
  const unplaced = paths.filter((path) => !shownFields.some((field) => holds(field, path)));
  const allPlaced = paths.length > 0 && unplaced.length === 0;
  const banner = allPlaced
    ? undefined
    : [...new Set([message, ...unplaced.map((path) => fields[path])])].join(' ');
  return { underFields, banner };
}
