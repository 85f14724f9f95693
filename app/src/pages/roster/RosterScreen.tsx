import * as input from '@keyround/core/api/inputs';
import { weekOf } from '@keyround/core/values/dateRange';
import { MINUTE_MS, type CalendarDate } from '@keyround/core/values/time';
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import Copy from 'iconsax-react-nativejs/dist/esm/Copy';
import People from 'iconsax-react-nativejs/dist/esm/People';
import Sun1 from 'iconsax-react-nativejs/dist/esm/Sun1';
import { useCallback, useState } from 'react';
import { Banner } from '../../components/Banner';
import { Chip } from '../../components/Chip';
import { PeriodBar } from '../../components/period/PeriodBar';
import { RoundButton } from '../../components/RoundButton';
import { Screen } from '../../components/screen/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { NotLoaded, RefreshFailure } from '../../components/states/QueryState';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { go, useParams } from '../../routes/navigate';
import { useSites } from '../../services/sites';
import { useRead } from '../../services/useRead';
import { useSiteToday } from '../../services/useSiteToday';
import { useCan } from '../../session/useSession';
import { SiteChip } from '../sites/SiteChip';
import { AssignSheet } from './AssignSheet';
import { CopySheet } from './CopySheet';
import { DaySheet } from './DaySheet';
import { TemplateSheet } from './TemplateSheet';
import { WeekGrid } from './WeekGrid';

type Open =
  { sheet: 'assign' | 'copy' | 'template' } | { sheet: 'day'; personId: string; date: CalendarDate };

export function RosterScreen() {
  const t = useTexts('roster');
  const format = useFormat();
  const site = useSites().current;
  const today = useSiteToday();
  const [params, setParams] = useParams<'Roster'>();
  const week = weekOf(input.date.safeParse(params.week).data ?? today);
  const query = useRead('getRosterWeek', site ? { site_id: site.id, from: week.from } : null);
  const [opened, setOpen] = useState<Open>();
  const open = opened ?? (params.sheet && { sheet: params.sheet });
  const openDay = useCallback(
    (personId: string, date: CalendarDate) => setOpen({ sheet: 'day', personId, date }),
    [],
  );
  const invites = useTexts('invites');
  const invite = useCan('users.manage') && { label: invites('title'), onPress: () => go('Invites') };

  function close() {
    setOpen(undefined);
    if (params.sheet) setParams({ sheet: undefined });
  }

  const { people = [], templates: allTemplates = [] } = query.data ?? {};
  const templates = allTemplates.filter((template) => !template.archived);
  const isBlank = people.every((person) => person.entries.length === 0);
  const minutes = people.reduce((sum, person) => sum + person.scheduled_min, 0);
  const person = open?.sheet === 'day' && people.find(({ id }) => id === open.personId);

  function body() {
    if (!site) return <EmptyState icon={Calendar} title={t('noSite')} />;
    if (!query.data) return <NotLoaded query={query} />;
    if (templates.length === 0 && isBlank) {
      const action = { label: t('templates.first'), onPress: () => setOpen({ sheet: 'template' }) };
      return (
        <EmptyState
          icon={Calendar}
          title={t('templates.empty')}
          message={t('templates.about')}
          action={action}
        />
      );
    }
    if (people.length === 0)
      return (
        <EmptyState icon={People} title={t('nobody.title')} message={t('nobody.message')} action={invite} />
      );
    return (
      <WeekGrid
        {...query.data}
        from={week.from}
        today={today}
        timeZone={site.timezone}
        onOpenDay={openDay}
        onRefresh={query.refetch}
      />
    );
  }

  return (
    <Screen
      title={t('title')}
      subtitle={[site?.name, minutes > 0 && format.duration(minutes * MINUTE_MS)]}
      scroll={false}
      actions={
        templates.length > 0 && (
          <RoundButton
            icon={Add}
            label={t('assign')}
            variant="accent"
            onPress={() => setOpen({ sheet: 'assign' })}
          />
        )
      }
    >
      <PeriodBar range={week} onChange={({ from }) => setParams({ week: from })}>
        <SiteChip required />
        {!isBlank && <Chip icon={Copy} label={t('copy')} onPress={() => setOpen({ sheet: 'copy' })} />}
        <Chip icon={Clock} label={t('templates')} onPress={() => go('ShiftTemplates')} />
        <Chip icon={Sun1} label={t('leave')} onPress={() => go('Leave')} />
        {week.from !== weekOf(today).from && (
          <Chip label={t('thisWeek')} onPress={() => setParams({ week: undefined })} />
        )}
      </PeriodBar>
      <RefreshFailure query={query} />
      {isBlank && templates.length > 0 && people.length > 0 && (
        <Banner
          tone="accent"
          message={t('blank')}
          action={{ label: t('blank.fill'), onPress: () => setOpen({ sheet: 'assign' }) }}
        />
      )}
      {body()}
      {site && open?.sheet === 'template' && <TemplateSheet siteId={site.id} onClose={close} />}
      {site && open?.sheet === 'assign' && (
        <AssignSheet siteId={site.id} templates={templates} week={week} onClose={close} />
      )}
      {site && open?.sheet === 'copy' && (
        <CopySheet
          siteId={site.id}
          templates={templates}
          week={week}
          onCopied={(next) => setParams({ week: next.from })}
          onClose={close}
        />
      )}
      {site && person && (
        <DaySheet siteId={site.id} templates={templates} person={person} date={open.date} onClose={close} />
      )}
    </Screen>
  );
}
