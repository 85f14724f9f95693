import type { Role } from '@keyround/core/access/roles';
import type { AuditEntry } from '@keyround/core/audit/contract';
import { MINUTE_MS } from '@keyround/core/values/time';
import type { TextKey, Translate } from '../../i18n/i18n';
import type { Format } from '../../i18n/useFormat';
import { audit } from '../../i18n/texts/audit';

interface Reader {
  t: Translate<'audit'>;
  common: Translate<'common'>;
  format: Format;
  currency: string;
  /** That of the record's own site. */
  timeZone: string;
}

/** Weekdays are numbered from Monday, 1, as the days of this month are. */
const MONTH_FROM_MONDAY = '2024-01';

/** Falls back on the name itself, for what a newer server knows and this app does not. */
function known({ t }: Reader, kind: 'field' | 'value', name: string) {
  const key = `${kind}.${name}`;
  return key in audit.en ? t(key as TextKey<'audit'>) : name.replaceAll('_', ' ');
}

function wordValue(reader: Reader, names: AuditEntry['names'], field: string, value: unknown): string {
  const { t, common, format, currency, timeZone } = reader;
  if (Array.isArray(value)) return value.map((each) => wordValue(reader, names, field, each)).join(', ');
  if (typeof value === 'boolean') return common(value ? 'yes' : 'no');
  if (typeof value !== 'string' && typeof value !== 'number') return '';
  const text = String(value);
  if (/_ids?$/.test(field)) return names[text] ?? t('gone');
  if (field.endsWith('_at')) return format.dateTime(text, timeZone);
  if (field.endsWith('_min')) return format.duration(Number(value) * MINUTE_MS);
  if (field.endsWith('_m')) return `${format.number(value)} m`;
  if (/_(rate|cost)$/.test(field)) return format.price(value, currency);
  switch (field) {
    case 'role':
      return common(`role.${text as Role}`);
    case 'status':
    case 'kind':
      return known(reader, 'value', text);
    case 'weekdays':
      return format.date(`${MONTH_FROM_MONDAY}-0${text}`, 'shortWeekday');
    case 'timezone':
      return text.replaceAll('_', ' ');
    case 'lat':
    case 'lng':
      return format.number(value, 6);
    case 'from':
    case 'to':
    case 'shifts':
      return text.replace(/^\d{4}-\d\d-\d\d/, (date) => format.date(date));
    default:
      return text;
  }
}

/** Each change of an entry as a label and what became of it: "Role", "Guard → Supervisor". */
export function wordChanges(reader: Reader, { action, changes, names }: AuditEntry) {
  return changes.map(({ field, before, after, erased }) => {
    const values = { created: [after], changed: [before, after], removed: [before] }[action];
    const words = values.map((value) => wordValue(reader, names, field, value) || reader.t('blank'));
    return { label: known(reader, 'field', field), text: erased ? reader.t('erased') : words.join(' → ') };
  });
}
