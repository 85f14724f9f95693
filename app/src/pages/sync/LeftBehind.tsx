import CloudCross from 'iconsax-react-nativejs/dist/esm/CloudCross';
import { Fragment, useEffect, useState } from 'react';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/list/ListRow';
import { Sheet } from '../../components/sheet/Sheet';
import { Text } from '../../components/Text';
import { useDevice } from '../../domain/device';
import { useTexts } from '../../i18n/useTexts';
import { readItems } from '../../outbox/itemStore';
import type { OutboxItem } from '../../outbox/queuedWrite';
import { useRead } from '../../services/useRead';
import { accountKey, outboxStore, peopleWithOutboxes } from '../../session/accountStorage';
import { useMe, usePublicApi } from '../../session/useSession';
import { ItemFacts } from './ItemFacts';

type Person = { id: string; name: string };
type Props = { person: Person; advice: string };

/** Someone's unsent items, to read only. */
function LeftBehind({ person, advice }: Props) {
  const t = useTexts('sync');
  const { storage } = useDevice();
  const account = accountKey(usePublicApi().serverUrl, person.id);
  const [items, setItems] = useState<OutboxItem[]>([]);
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => void readItems(outboxStore(storage, account)).then(setItems), [storage, account]);
  if (items.length === 0) return null;

  const title = t('left.count', { count: items.length });
  return (
    <>
      <ListRow
        icon={CloudCross}
        tone="warning"
        title={title}
        meta={[person.name, t('left.title')]}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={title} message={advice} onClose={() => setIsOpen(false)}>
        {items.map((item) => (
          <Fragment key={item.id}>
            <Divider />
            <Text variant="row" heading={3}>
              {item.title}
            </Text>
            <ItemFacts item={item} />
          </Fragment>
        ))}
      </Sheet>
    </>
  );
}

/** For the sign-in screen, after the server has ended the session of whoever holds the phone. */
export function LeftAtSignOut({ person }: { person: Person }) {
  const t = useTexts('sync');
  return <LeftBehind person={person} advice={t('left.own')} />;
}

/** For a manager on someone else's phone. The server decides whose records they may see. */
export function LeftByOthers() {
  const { storage } = useDevice();
  const { serverUrl } = usePublicApi();
  const me = useMe();
  const [userIds, setUserIds] = useState<string[]>([]);
  useEffect(() => void peopleWithOutboxes(storage, serverUrl).then(setUserIds), [storage, serverUrl]);
  return userIds.filter((id) => id !== me.id).map((id) => <LeftByDeactivated key={id} id={id} />);
}

/** Anyone who can still sign in sends their own, so nobody else needs to see them. */
function LeftByDeactivated({ id }: { id: string }) {
  const t = useTexts('sync');
  const { data: person } = useRead('getUser', { id });
  if (!person || person.active) return null;
  return <LeftBehind person={person} advice={t('left.others', { name: person.name })} />;
}
