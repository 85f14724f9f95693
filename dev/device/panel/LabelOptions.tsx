import { useState } from 'react';
import { pointOf, type Controls, type Label } from '../controls';
import { useSetting } from '../setting';
import { Entry, Group, Option } from './parts';

const MOST_IN_GROUP = 40;
/** Time for the panel to close and the screen to take in the new position. */
const WALK_MS = 150;

const randomHex = (digits: number) =>
  Array.from({ length: digits }, () => Math.floor(Math.random() * 16).toString(16))
    .join('')
    .toUpperCase();
const groupOf = ({ site, kind }: Label) => `${site} · ${kind}s`;

export function LabelOptions({ controls, onPicked }: { controls: Controls; onPicked: () => void }) {
  const { labels } = useSetting(controls.surroundings);
  const isRead = {
    qr: useSetting(controls.readers.qr).length > 0,
    nfc: useSetting(controls.readers.nfc).length > 0,
  };
  const [filter, setFilter] = useState('');
  if (!isRead.qr && !isRead.nfc) return null;

  const offered = labels
    .filter(
      ({ method, name, site }) =>
        isRead[method] && `${name} ${site}`.toLowerCase().includes(filter.toLowerCase()),
    )
    .sort((a, b) => b.kind.localeCompare(a.kind));

  function present(method: Label['method'], value: string) {
    onPicked();
    setTimeout(() => controls.readers[method].get().at(-1)?.(value), WALK_MS);
  }

  function walkTo(label: Label) {
    controls.point.set(pointOf(label) ?? controls.point.get());
    present(label.method, label.value);
  }

  return (
    <>
      <Entry label="Find a label to scan" onChange={setFilter} />
      {[...new Set(offered.map(groupOf))].map((group) => (
        <Group key={group} title={group}>
          {offered
            .filter((label) => groupOf(label) === group)
            .slice(0, MOST_IN_GROUP)
            .map((label) => (
              <Option
                key={label.value}
                label={`${label.name} · ${label.method.toUpperCase()}`}
                onPress={() => walkTo(label)}
              />
            ))}
        </Group>
      ))}
      <Group title="Not registered">
        {isRead.qr && <Option label="A new barcode" onPress={() => present('qr', randomHex(12))} />}
        {isRead.nfc && <Option label="A new NFC tag" onPress={() => present('nfc', `04${randomHex(12)}`)} />}
      </Group>
    </>
  );
}
