import { Section } from '../Section';
import type { Entry } from './declaration';
import { ListRow } from './ListRow';

type Props = { entry: Entry<unknown>; onPress?: () => void };

export function CardEntry({ entry: { content, groupLabel }, onPress }: Props) {
  const card = <ListRow {...content} onPress={onPress} />;
  return groupLabel ? <Section title={groupLabel}>{card}</Section> : card;
}
