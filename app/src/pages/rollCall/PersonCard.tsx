import type { PersonOnSite } from '@keyround/core/rollCall/records';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useTexts } from '../../i18n/useTexts';
import { joinMeta } from '../../utils/joinMeta';
import { CallButton } from './CallButton';
import { useRollWords } from './useRollWords';

/** Unlike a list's row it cuts nothing short, since help is sent by what it says. */
export function PersonCard({ person }: { person: PersonOnSite }) {
  const common = useTexts('common');
  const words = useRollWords(person.site_id);
  const [doubt, lastSeen] = [words.doubt(person), words.lastSeen(person)];
  return (
    <Card>
      <Row>
        <Avatar name={person.name} size={40} />
        <Stack gap="none" fill>
          <Row gap="small" wrap>
            <Text variant="row">{person.name}</Text>
            {doubt && <Pill {...doubt} />}
          </Row>
          <Text variant="meta">{joinMeta([common(`role.${person.role}`), person.phone])}</Text>
          {lastSeen ? (
            <Text variant="meta" color="text">
              {lastSeen}
            </Text>
          ) : null}
        </Stack>
        <CallButton name={person.name} phone={person.phone} />
      </Row>
    </Card>
  );
}
