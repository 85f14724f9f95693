import type { Reply } from '@keyround/core/api/contract';
import type { Evacuation } from '@keyround/core/rollCall/records';
import type { Stamped } from '../outbox/queuedWrite';

type UnderWay = Reply<'getMyEvacuations'>;

export function withWaitingMark(
  { evacuations }: UnderWay,
  mark: Stamped<'markEvacuee'>,
  me: { name: string },
) {
  const marked = { accounted_for: mark.accounted_for, marked_at: mark.at, marked_by_name: me.name };
  const withMark = ({ people, ...evacuation }: Evacuation) => ({
    ...evacuation,
    people: people.map((person) => (person.user_id === mark.user_id ? { ...person, ...marked } : person)),
  });
  return { evacuations: evacuations.map((each) => (each.id === mark.id ? withMark(each) : each)) };
}

export const withEvacuation = ({ evacuations }: UnderWay, latest: Evacuation) => ({
  evacuations: evacuations
    .map((each) => (each.id === latest.id ? latest : each))
    .filter((each) => !each.ended_at),
});
