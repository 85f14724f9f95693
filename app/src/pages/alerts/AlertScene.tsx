import type { Alert } from '@keyround/core/alerts/contract';
import { mapLink, spellPosition } from '@keyround/core/alerts/rules';
import { MINUTE_MS, msBetween, type Instant } from '@keyround/core/values/time';
import Call from 'iconsax-react-nativejs/dist/esm/Call';
import CallSlash from 'iconsax-react-nativejs/dist/esm/CallSlash';
import LocationSlash from 'iconsax-react-nativejs/dist/esm/LocationSlash';
import { Linking, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/list/ListRow';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useDevice } from '../../domain/device';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { useSites } from '../../services/sites';
import { space } from '../../theme/measures';
import { joinMeta } from '../../utils/joinMeta';
import { useTelephone } from './useTelephone';

/** Someone can be on another floor by then. */
const OLD_POSITION_MS = 5 * MINUTE_MS;

export function AlertMap({ alert, now, heightPt }: { alert: Alert; now: Instant; heightPt: number }) {
  const t = useTexts('alerts');
  const format = useFormat();
  const { Map } = useDevice();
  const { byId, nameOf, zoneOf } = useSites();
  const { lat, lng, accuracy_m, located_at, site_id } = alert;
  const isOver = alert.status === 'resolved';
  if (alert.drill) {
    return (
      <Card style={styles.bareFrame}>
        <Map accessibilityLabel={nameOf(site_id)} height={heightPt} fence={byId(site_id)} />
      </Card>
    );
  }
  if (lat === null || lng === null || !located_at) {
    return (
      <ListRow
        icon={LocationSlash}
        tone="warning"
        title={t('noPosition')}
        meta={!isOver && t('noPosition.message')}
      />
    );
  }

  const when = isOver ? format.when(located_at, zoneOf(site_id)) : format.ago(located_at, now);
  const isOld = !isOver && msBetween(located_at, now) > OLD_POSITION_MS;
  return (
    <Card style={styles.frame}>
      <Map
        accessibilityLabel={t('map', { name: alert.sender.name })}
        height={heightPt}
        fence={byId(site_id)}
        position={{ lat, lng, accuracy_m: accuracy_m ?? 0, tone: 'danger' }}
      />
      <View style={styles.caption}>
        <Stack gap="none" fill>
          <Text variant="value" color={isOld ? 'warning' : 'text'}>
            {joinMeta([t('positionOf', { when }), accuracy_m !== null && `±${format.metres(accuracy_m)}`])}
          </Text>
          <Text variant="meta" selectable>
            {spellPosition(lat, lng)}
          </Text>
        </Stack>
        <Button
          variant="link"
          label={t('openInMaps')}
          onPress={() => void Linking.openURL(mapLink(lat, lng))}
        />
      </View>
    </Card>
  );
}

export function CallSender({ sender: { name, phone } }: Pick<Alert, 'sender'>) {
  const t = useTexts('alerts');
  const { call } = useTelephone();
  if (!phone) return <ListRow icon={CallSlash} tone="neutral" title={t('noPhone', { name })} />;
  return (
    <ListRow icon={Call} tone="good" title={t('call', { name })} meta={phone} onPress={() => call(phone)} />
  );
}

const styles = StyleSheet.create({
  bareFrame: { padding: space.small },
  frame: { gap: space.tight, padding: space.small, paddingBottom: space.tight },
  caption: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.small, paddingVertical: 2 },
});
