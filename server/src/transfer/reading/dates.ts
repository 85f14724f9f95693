import type { Notation } from '@keyround/core/transfer/contract';
import { searchText } from '@keyround/core/values/searchText';
import { plusDays, type CalendarDate } from '@keyround/core/values/time';

const MONTH_NAMES = [
  'january enero',
  'february febrero',
  'march marzo',
  'april abril',
  'may mayo',
  'june junio',
  'july julio',
  'august agosto',
  'september septiembre setiembre',
  'october octubre',
  'november noviembre',
  'december diciembre',
].map((names) => names.split(' '));

const TIME_OF_DAY =
  /(t|,? )\d\d?:\d\d(:\d\d([.,]\d+)?)? ?([ap]\.? ?m\.?)? ?(z|utc|gmt)?([+-]\d\d(:?\d\d)?)?$/;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun|lun|martes|mie|jue|vie|sab|dom)[a-z]*\.?,? /;
/** Days since Excel's day zero. With five digits it is 1927 or later, and cannot be a year on its own. */
const EXCEL_SERIAL = /^\d{5}([.,]\d+)?$/;
const EXCEL_DAY_ZERO = '1899-12-30';
/** How far ahead a year of two digits may lie, as a long warranty does. */
const YEARS_AHEAD = 25;

function fullYear(digits: string, thisYear: number) {
  if (digits.length === 4) return Number(digits);
  const latest = thisYear + YEARS_AHEAD;
  return latest - ((latest - Number(digits)) % 100);
}

function calendarDate([year = '', month = '', day = '']: (string | undefined)[], thisYear: number) {
  if (!/^(\d\d){1,2}-\d\d?-\d\d?$/.test(`${year}-${month}-${day}`)) return undefined;
  const date = `${fullYear(year, thisYear)}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return new Date(date).getUTCDate() === Number(day) ? date : undefined;
}

const monthCalled = (word: string) =>
  String(MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(word))) + 1);

/** The date as written, whatever time and zone follow it. `order` matters only where day and month are both numbers. */
export function readDate(written: string, order: Notation, thisYear: number): CalendarDate | undefined {
  if (EXCEL_SERIAL.test(written)) return plusDays(EXCEL_DAY_ZERO, parseInt(written));
  const parts = searchText(written)
    .replace(TIME_OF_DAY, '')
    .replace(WEEKDAY, '')
    .replace(/(?<=\d)(st|nd|rd|th)\b|\b(del?|of)\b/g, '')
    .replace(/^((?:19|20)\d\d)(\d\d)(\d\d)$/, '$1-$2-$3')
    .split(/[\s,./\p{Pd}]+/u)
    .filter(Boolean);
  if (parts.length !== 3) return undefined;
  const [first = '', second = '', third] = parts;
  const isName = (part: string) => /^[a-z]{3,}$/.test(part);
  if (isName(first)) return calendarDate([third, monthCalled(first), second], thisYear);
  const middle = isName(second) ? monthCalled(second) : second;
  if (first.length === 4) return calendarDate([first, middle, third], thisYear);
  return calendarDate(
    isName(second) || order === 'day_first' ? [third, middle, first] : [third, first, second],
    thisYear,
  );
}
