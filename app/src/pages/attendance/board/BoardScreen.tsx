import { MINUTE_MS } from '@keyround/core/values/time';
import { useIsFocused } from '@react-navigation/native';
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import LoginCurve from 'iconsax-react-nativejs/dist/esm/LoginCurve';
import LogoutCurve from 'iconsax-react-nativejs/dist/esm/LogoutCurve';
import { useEffect } from 'react';
import { Chip } from '../../../components/Chip';
import { DatesChip } from '../../../components/list/DatesChip';
import { FilterBar } from '../../../components/list/FilterBar';
import { RoundButton } from '../../../components/RoundButton';
import { Screen } from '../../../components/screen/Screen';
import { useTexts } from '../../../i18n/useTexts';
import { go, goTo, useParams } from '../../../routes/navigate';
import { useSearch } from '../../../routes/useFilters';
import { useOpenStay } from '../../../services/attendance';
import { useSites } from '../../../services/sites';
import { useRead } from '../../../services/useRead';
import { useSiteToday } from '../../../services/useSiteToday';
import { useSession } from '../../../session/useSession';
import { SiteChip } from '../../sites/SiteChip';
import { BoardList } from './BoardList';
import { StateCounts } from './StateCounts';
import { StayList } from './StayList';

const views = ['on_site', 'to_settle', 'history'] as const;
export type BoardView = (typeof views)[number];

export function BoardScreen() {
  const t = useTexts('attendance');
  const common = useTexts('common');
  const [{ view, state, q, from, to }, setParams] = useParams<'Attendance'>();
  const search = useSearch(t('board.search'));
  const site_id = useSites().chosen?.id;
  const isCheckedIn = useOpenStay() !== undefined;
  const today = useSiteToday();
  const firstDay = from ?? to;
  const period = firstDay ? { from: firstDay, to: to ?? today } : undefined;
  const counts = useRead('getBoardCounts', { site_id, ...period }).data;

  const clearFilters = () => setParams({ state: undefined, q: undefined });
  const show = (next?: BoardView) =>
    setParams({ view: next, state: undefined, from: undefined, to: undefined });
  const filters = (
    <FilterBar search={search}>
      <SiteChip />
      <Chip label={common('today')} selected={!view && !period} onPress={() => show()} />
      {views.map((each) => (
        <Chip
          key={each}
          label={t(`view.${each}`)}
          count={each === 'history' ? undefined : counts?.[each]}
          selected={view === each}
          onPress={() => show(each)}
        />
      ))}
      <DatesChip from={from} to={to} onChange={setParams} />
    </FilterBar>
  );

  return (
    <Screen
      title={t('board.title')}
      subtitle={counts && t('board.onSiteNow', { count: counts.on_site })}
      scroll={false}
      actions={
        <>
          <RoundButton
            icon={isCheckedIn ? LogoutCurve : LoginCurve}
            label={t(isCheckedIn ? 'action.out' : 'action.in')}
            onPress={() => goTo(isCheckedIn ? 'CheckOut' : 'CheckIn')}
          />
          <RoundButton
            icon={Add}
            label={t('entry.title')}
            variant="accent"
            onPress={() => go('RecordStay')}
          />
        </>
      }
    >
      {view && views.includes(view) ? (
        <StayList
          key={view}
          view={view}
          filters={{ site_id, q, ...period }}
          header={filters}
          onClearFilters={clearFilters}
        />
      ) : (
        <BoardList
          filters={{ site_id, q, state, ...period }}
          onClearFilters={clearFilters}
          header={
            <>
              {filters}
              {counts && (
                <StateCounts counts={counts} chosen={state} onChoose={(next) => setParams({ state: next })} />
              )}
            </>
          }
        />
      )}
      <RefreshEachMinute />
    </Screen>
  );
}

/** Someone becomes absent by the clock alone, of which no live event tells. */
function RefreshEachMinute() {
  const { cache } = useSession();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    const timer = setInterval(() => void cache.refresh(['roster_entry']), MINUTE_MS);
    return () => clearInterval(timer);
  }, [cache, isFocused]);
  return null;
}
