import type { Evacuation, Evacuee } from '@keyround/core/rollCall/records';
import { useState } from 'react';
import { View } from 'react-native';
import { CheckRow } from '../../components/CheckRow';
import { Chip } from '../../components/Chip';
import { FilterBar } from '../../components/list/FilterBar';
import { Pill } from '../../components/Pill';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useDevice } from '../../domain/device';
import { toast } from '../../feedback/toast';
import { useTexts } from '../../i18n/useTexts';
import { useQueue } from '../../outbox/useOutbox';
import { useSearch } from '../../routes/useFilters';
import { height, radius, space } from '../../theme/measures';
import { makeStyles } from '../../theme/useTheme';
import { joinMeta } from '../../utils/joinMeta';
import { CallButton } from './CallButton';
import { namedLike, tallyOf } from './people';
import { useRollWords } from './useRollWords';

const MAX_UNSEARCHED_PEOPLE = 8;

export function Roll({ evacuation }: { evacuation: Evacuation }) {
  const t = useTexts('rollCall');
  const common = useTexts('common');
  const queue = useQueue();
  const { vibrate } = useDevice();
  const { id, people, site_id, ended_at } = evacuation;
  const words = useRollWords(site_id, ended_at);
  const search = useSearch(t('search'));
  // Fixed at the tap: if others' ticks took rows away, the wrong person would slide under a finger.
  const [hiddenIds, setHiddenIds] = useState<string[]>();
  const shown = namedLike(people, search.value ?? '').filter(
    (each) => !each.accounted_for || !hiddenIds?.includes(each.user_id),
  );

  const metaOf = (person: Evacuee) =>
    [joinMeta([common(`role.${person.role}`), words.presence(person)]), words.lastSeen(person)]
      .filter(Boolean)
      .join('\n');
  const toggle = ({ user_id, accounted_for }: Evacuee) =>
    void queue('markEvacuee', { id, user_id, accounted_for: !accounted_for }).then(
      () => vibrate('tick'),
      toast.failure,
    );

  return (
    <>
      {people.length > MAX_UNSEARCHED_PEOPLE && (
        <FilterBar search={search}>
          <Chip
            label={common('all')}
            count={people.length}
            selected={!hiddenIds}
            onPress={() => setHiddenIds(undefined)}
          />
          <Chip
            label={t('notAccounted')}
            count={tallyOf(evacuation).missing}
            selected={Boolean(hiddenIds)}
            onPress={() => setHiddenIds(people.flatMap((each) => (each.accounted_for ? each.user_id : [])))}
          />
        </FilterBar>
      )}
      {shown.map((person) => (
        <RollRow
          key={person.user_id}
          person={person}
          meta={metaOf(person)}
          tick={words.tick(person)}
          onToggle={ended_at ? undefined : () => toggle(person)}
        />
      ))}
      {shown.length === 0 && (
        <Text color="secondary" align="center">
          {people.length > 0 ? common('noMatch.title') : t('nobody.message')}
        </Text>
      )}
    </>
  );
}

type RowProps = { person: Evacuee; meta: string; tick: string | null; onToggle?: () => void };

/** It has the same lines ticked or not, so that a tick moves no other row. */
function RollRow({ person: { name, phone }, meta, tick, onToggle }: RowProps) {
  const t = useTexts('rollCall');
  const styles = useStyles();
  if (!onToggle) {
    return (
      <View style={[styles.card, styles.result]}>
        <Stack gap="none" fill>
          <Row gap="small" justify="space-between" wrap>
            <Text variant="row">{name}</Text>
            <Pill label={t(tick ? 'accounted' : 'notAccounted')} tone={tick ? 'good' : 'danger'} />
          </Row>
          <Text variant="meta">{tick ? `${meta}\n${tick}` : meta}</Text>
        </Stack>
      </View>
    );
  }
  return (
    <View style={[styles.card, tick !== null && styles.ticked]}>
      <CallButton name={name} phone={phone} />
      <Stack gap="none" fill>
        <CheckRow role="checkbox" label={name} meta={meta} checked={tick !== null} onPress={onToggle} />
        <Text variant="label" color={tick ? 'good' : 'danger'} numberOfLines={1}>
          {tick ?? t('notAccounted')}
        </Text>
      </Stack>
    </View>
  );
}

const useStyles = makeStyles(({ colors, washes }) => ({
  card: {
    minHeight: height.listRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.tight,
    paddingTop: space.tight,
    paddingBottom: space.gap,
    paddingLeft: space.tight,
    paddingRight: space.inset,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  result: { paddingTop: space.gap, paddingLeft: space.inset },
  ticked: { backgroundColor: washes.good },
}));
