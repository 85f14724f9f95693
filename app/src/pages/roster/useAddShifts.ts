import type { Sent } from '@keyround/core/api/contract';
import type { RosterOutcome } from '@keyround/core/roster/records';
import type { CalendarDate } from '@keyround/core/values/time';
import { confirm } from '../../feedback/confirm';
import { toast } from '../../feedback/toast';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { useSites } from '../../services/sites';
import { useWrite } from '../../services/useWrite';
import { useSession } from '../../session/useSession';

const MAX_WARNINGS_SHOWN = 6;

/** Adds shifts after a dry run, asking first about whatever that turned up. Resolves with whether it went ahead. */
export function useAddShifts(siteId: string) {
  const t = useTexts('roster');
  const format = useFormat();
  const { api } = useSession();
  const { nameOf, zoneOf } = useSites();
  const write = useWrite();

  function warningsOf({ overlaps, on_leave, joining }: RosterOutcome) {
    const dayOf = (date: CalendarDate) => format.date(date, 'withWeekday');
    const fewOf = (lines: string[]) =>
      lines.length > MAX_WARNINGS_SHOWN
        ? [
            ...lines.slice(0, MAX_WARNINGS_SHOWN),
            t('warn.more', { total: lines.length - MAX_WARNINGS_SHOWN }),
          ]
        : lines;
    const clashes = overlaps.map(({ name, date, site_id, starts_at, ends_at }) => {
      const hours = [starts_at, ends_at].map((at) => format.time(at, zoneOf(site_id ?? siteId))).join('–');
      return t('warn.overlap', {
        name,
        day: dayOf(date),
        hours,
        site: nameOf(site_id) || t('warn.anotherSite'),
      });
    });
    return [
      clashes,
      on_leave.map(({ name, date }) => t('warn.onLeave', { name, day: dayOf(date) })),
      joining.map(({ name }) => t('warn.joining', { name, site: nameOf(siteId) })),
    ].flatMap(fewOf);
  }

  return async <Name extends 'assignShifts' | 'copyRosterWeek'>(name: Name, input: Sent<Name>) => {
    const preview = (await api.call(name, { ...input, dry_run: true })) as RosterOutcome;
    const message = warningsOf(preview).join('\n\n');
    if (message && !(await confirm({ title: t('warn.title'), message, confirmLabel: t('warn.confirm') })))
      return false;
    const { created } = (await write(name, input)) as RosterOutcome;
    if (created > 0) toast.success(t('added', { count: created }));
    else toast.info(t('nothingAdded'));
    return true;
  };
}
