import type { Reply } from '@keyround/core/api/contract';
import { assignableRoles, orderSources } from '@keyround/core/workOrders/records';
import { orderStatuses } from '@keyround/core/workOrders/transitions';
import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import { Button, type Action } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { InlineLink } from '../../../components/InlineLink';
import { ChoiceChip } from '../../../components/list/ChoiceChip';
import { DatesChip } from '../../../components/list/DatesChip';
import { FilterBar } from '../../../components/list/FilterBar';
import { optionsOf } from '../../../components/sheet/options';
import { Row } from '../../../components/Stack';
import { useTexts } from '../../../i18n/useTexts';
import { useParams } from '../../../routes/navigate';
import type { ScreenParams } from '../../../routes/screen';
import { useSearch } from '../../../routes/useFilters';
import { useIsWide } from '../../../theme/useIsWide';
import { joinMeta } from '../../../utils/joinMeta';
import { SiteChip } from '../../sites/SiteChip';
import { PersonChip } from '../../users/PersonPickers';
import { PriorityChip } from '../fields';

type Props = { counts: Reply<'countWorkOrders'> | undefined; action: Action | false };

const views = ['open', 'overdue', 'unassigned', 'all'] as const;
const noView = {
  all: undefined,
  open: undefined,
  overdue: undefined,
  unassigned: undefined,
  status: undefined,
};

/** Open orders, unless a view is named or a filter is plainly meant to reach closed ones too. */
export function viewOf(filters: ScreenParams['WorkOrders']) {
  const { q, status, compliance, source_id, from, to } = filters;
  return (
    [...views].reverse().find((view) => filters[view]) ??
    ((q ?? status ?? compliance ?? source_id ?? from ?? to) ? 'all' : 'open')
  );
}

export function OrderFilterBar({ counts, action }: Props) {
  const t = useTexts('workOrders');
  const common = useTexts('common');
  const isWide = useIsWide();
  const [filters, setFilters] = useParams<'WorkOrders'>();
  const search = useSearch(t('search'));
  const { compliance, source_id, from, to } = filters;
  const fromLink = joinMeta([compliance && t(`compliance.${compliance}`), source_id && t('ofOnePlan')]);

  return (
    <>
      <FilterBar search={search}>
        {fromLink ? (
          <Chip
            label={fromLink}
            icon={CloseCircle}
            selected
            onPress={() =>
              setFilters({
                compliance: undefined,
                source_id: undefined,
                from: undefined,
                to: undefined,
                dated: undefined,
              })
            }
          />
        ) : null}
        {views.map((view) => (
          <Chip
            key={view}
            label={t(`view.${view}`)}
            count={view === 'all' ? undefined : counts?.[view]}
            selected={view === viewOf(filters) && !filters.status}
            onPress={() => setFilters({ ...noView, [view]: 'true' })}
          />
        ))}
        <ChoiceChip
          label={common('status')}
          options={optionsOf(orderStatuses, (status) => t(`status.${status}`))}
          value={filters.status}
          onChange={(status) => setFilters({ ...noView, status })}
        />
        <PriorityChip value={filters.priority} onChange={(priority) => setFilters({ priority })} />
        <PersonChip
          label={t('assignee')}
          roles={assignableRoles}
          value={filters.assignee_id}
          onChange={(assignee_id) => setFilters({ assignee_id })}
        />
        <ChoiceChip
          label={t('source')}
          options={optionsOf(orderSources, (source) => t(`source.${source}`))}
          value={filters.source}
          onChange={(source) => setFilters({ source })}
        />
        <DatesChip from={from} to={to} onChange={setFilters} />
        <SiteChip />
        {isWide && action && <Button {...action} variant="link" />}
      </FilterBar>
      {!isWide && action && (
        <Row justify="flex-end">
          <InlineLink {...action} />
        </Row>
      )}
    </>
  );
}
