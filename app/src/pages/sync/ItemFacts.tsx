import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import { useEffect, useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { Fact } from '../../components/detail/Fact';
import { Text } from '../../components/Text';
import { useDevice } from '../../domain/device';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import type { OutboxItem } from '../../outbox/queuedWrite';
import { radius } from '../../theme/measures';

type Props = { item: OutboxItem };

/** The fields in which people write their own words. An item's title says the rest. */
const TYPED_FIELDS = ['title', 'description', 'note', 'reason'];

/** What it takes to record an unsent item by hand. Needs no session. */
export function ItemFacts({ item }: Props) {
  const t = useTexts('sync');
  const format = useFormat();
  const { at, lat, lng } = item.input;
  const hasPosition = typeof lat === 'number' && typeof lng === 'number';
  const words = TYPED_FIELDS.map((field) => item.input[field]).filter(
    (text) => typeof text === 'string' && text !== '',
  );
  return (
    <>
      {words.length > 0 && <Text selectable>{words.join('\n')}</Text>}
      <Fact icon={Clock} label={t('recordedAt')} value={format.dateTime(at, item.timeZone)} />
      <Fact
        icon={Location}
        label={t('position')}
        value={hasPosition && `${lat.toFixed(5)}, ${lng.toFixed(5)}`}
      />
      {item.hasPhoto && <KeptPhoto id={item.id} />}
    </>
  );
}

function KeptPhoto({ id }: { id: string }) {
  const t = useTexts('sync');
  const { photos } = useDevice();
  const [uri, setUri] = useState<string>();
  useEffect(() => void photos.uriOf(id).then(setUri, () => setUri(undefined)), [photos, id]);
  return uri ? (
    <Image source={{ uri }} aria-label={t('photo')} resizeMode="contain" style={styles.photo} />
  ) : null;
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 4 / 3, borderRadius: radius.well },
});
