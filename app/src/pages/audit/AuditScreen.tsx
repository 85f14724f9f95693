import type { RecordType } from '@keyround/core/api/recordTypes';
import { auditSorts, type AuditEntry } from '@keyround/core/audit/contract';
import Buildings from 'iconsax-react-nativejs/dist/esm/Buildings';
import Briefcase from 'iconsax-react-nativejs/dist/esm/Briefcase';
import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import ClipboardText from 'iconsax-react-nativejs/dist/esm/ClipboardText';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import Money from 'iconsax-react-nativejs/dist/esm/Money';
import Routing from 'iconsax-react-nativejs/dist/esm/Routing';
import User from 'iconsax-react-nativejs/dist/esm/User';
import { useState } from 'react';
import { Chip } from '../../components/Chip';
import { Fact } from '../../components/detail/Fact';
import { Divider } from '../../components/Divider';
import type { Glyph } from '../../components/Icon';
import { ChoiceChip } from '../../components/list/ChoiceChip';
import { FilterBar } from '../../components/list/FilterBar';
import { PagedList } from '../../components/list/PagedList';
import { Screen } from '../../components/screen/Screen';
import { optionsOf } from '../../components/sheet/options';
import { Sheet } from '../../components/sheet/Sheet';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { useParams } from '../../routes/navigate';
import { useClearable } from '../../routes/useFilters';
import { useSort } from '../../routes/useSort';
import { useSites } from '../../services/sites';
import { usePages } from '../../services/useRead';
import { useMember } from '../../session/useSession';
import { joinMeta } from '../../utils/joinMeta';
import { zoneName } from '../../utils/zoneName';
import { PersonChip } from '../users/PersonPickers';
import { wordChanges } from './wordChanges';

const icons = {
  user: User,
  site: Buildings,
  organization: Briefcase,
  roster_entry: Calendar,
  shift_template: Calendar,
  leave: Calendar,
  attendance: Clock,
  route: Routing,
  part: Money,
  work_order: Money,
} satisfies Partial<Record<RecordType, Glyph>>;

export type AuditedType = keyof typeof icons;
const auditedTypes = Object.keys(icons) as AuditedType[];
const tones = { created: 'good', changed: 'neutral', removed: 'danger' } as const;

export function AuditScreen() {
  const t = useTexts('audit');
  const common = useTexts('common');
  const format = useFormat();
  const { timezone, currency } = useMember().organization;
  const { zoneOf } = useSites();
  const [{ record_type, record_id, actor_id }, setFilters] = useParams<'Audit'>();
  const clearable = useClearable();
  const { order, sortable } = useSort(auditSorts, 'desc');
  const entries = usePages('listAuditEntries', { record_type, record_id, actor_id, ...order });
  const [opened, setOpened] = useState<AuditEntry>();

  const isByTime = order.sort === 'time';
  const when = (entry: AuditEntry) => format[isByTime ? 'time' : 'when'](entry.at, timezone);
  const typeOf = (entry: AuditEntry) => auditedTypes.find((type) => type === entry.record_type);
  const kindOf = (entry: AuditEntry) => t(`type.${typeOf(entry) ?? 'other'}`);
  const titleOf = (entry: AuditEntry) => entry.label || kindOf(entry);
  const changesOf = (entry: AuditEntry) =>
    wordChanges({ t, common, format, currency, timeZone: zoneOf(entry.site_id) }, entry);
  const summaryOf = (entry: AuditEntry) =>
    joinMeta(changesOf(entry).map(({ label, text }) => `${label}: ${text}`));

  return (
    <Screen title={t('title')} subtitle={t('subtitle', { zone: zoneName(timezone) })} scroll={false}>
      <PagedList
        query={entries}
        header={
          <FilterBar>
            {record_id ? (
              <Chip
                label={t('oneRecord')}
                icon={CloseCircle}
                selected
                onPress={() => setFilters({ record_id: undefined })}
              />
            ) : null}
            <ChoiceChip
              label={t('kind')}
              options={optionsOf(auditedTypes, (type) => t(`type.${type}`))}
              value={record_type}
              onChange={(type) => setFilters({ record_type: type })}
            />
            <PersonChip label={t('by')} value={actor_id} onChange={(id) => setFilters({ actor_id: id })} />
          </FilterBar>
        }
        groupOf={isByTime ? (entry) => format.dayOf(entry.at, timezone) : undefined}
        row={(entry) => ({
          title: titleOf(entry),
          icon: icons[typeOf(entry) ?? 'organization'],
          meta: [
            when(entry),
            entry.actor_name,
            entry.action === 'changed' ? summaryOf(entry) : kindOf(entry),
          ],
          pill: { label: t(`action.${entry.action}`), tone: tones[entry.action] },
        })}
        {...sortable}
        statusSortKey="action"
        columns={[
          { label: t('type.other'), cell: titleOf },
          { label: t('kind'), sortKey: 'record_type', cell: kindOf },
          { label: t('changes'), cell: summaryOf, flex: 3.5 },
          { label: t('by'), sortKey: 'actor', cell: (entry) => entry.actor_name, flex: 1.2 },
          {
            label: common('time'),
            sortKey: 'time',
            cell: when,
            flex: 1.1,
          },
        ]}
        onOpen={setOpened}
        {...clearable}
        empty={{ icon: ClipboardText, title: t('empty.title'), message: t('empty.message') }}
      />
      {opened && (
        <Sheet
          title={titleOf(opened)}
          message={joinMeta([kindOf(opened), t(`action.${opened.action}`)])}
          onClose={() => setOpened(undefined)}
        >
          <Fact label={t('by')} value={opened.actor_name} />
          <Fact label={common('time')} value={format.dateTime(opened.at, timezone)} />
          <Divider />
          {changesOf(opened).map(({ label, text }) => (
            <Fact key={label} label={label} value={text} />
          ))}
        </Sheet>
      )}
    </Screen>
  );
}
