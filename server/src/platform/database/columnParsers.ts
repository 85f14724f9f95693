import pg from 'pg';

const { builtins } = pg.types;
const TIME_ARRAY = 1183;
const DATE_ARRAY = 1182;

/** `2027-01-08 17:21:02.5+00` as `toISOString` spells it, without making a Date. Connections are in UTC. */
const instant = (text: string) =>
  `${text.slice(0, 10)}T${text.slice(11, 19)}.${text.slice(20, -3).padEnd(3, '0').slice(0, 3)}Z`;
const wallTime = (text: string) => text.slice(0, 5);
const elements = (text: string) => (text === '{}' ? [] : text.slice(1, -1).split(','));

/** Columns come back in the API's own formats, so a row can be a reply as it is. */
export const columnParsers = new pg.TypeOverrides();
columnParsers.setTypeParser(builtins.TIMESTAMPTZ, instant);
columnParsers.setTypeParser(builtins.DATE, String);
columnParsers.setTypeParser(builtins.TIME, wallTime);
columnParsers.setTypeParser(builtins.INT8, Number);
columnParsers.setTypeParser(DATE_ARRAY, elements);
columnParsers.setTypeParser(TIME_ARRAY, (text: string) => elements(text).map(wallTime));

/** The same, for the generated types. */
export const columnTypes = {
  timestamptz: 'string',
  date: 'string',
  time: 'string',
  int8: 'number',
  numeric: 'string',
};
