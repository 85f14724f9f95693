import type { Site } from '@keyround/core/sites/contract';
import { msBetween, SECOND_MS } from '@keyround/core/values/time';
import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Card } from '../../../components/Card';
import { Ring } from '../../../components/charts/Ring';
import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Well } from '../../../components/Well';
import { useDevice } from '../../../domain/device';
import type { Fix } from '../../../domain/location';
import { useNow } from '../../../hooks/useNow';
import { useFormat } from '../../../i18n/useFormat';
import { useTexts } from '../../../i18n/useTexts';
import { joinMeta } from '../../../utils/joinMeta';
import type { GateWords } from './useGateWords';

type Props = {
  words: GateWords;
  site: Site | undefined;
  fix: Fix | null;
  /** Given while the screen waits for an accurate position. */
  onWaitOver?: () => void;
};

const ACCURACY_WAIT_MS = 30 * SECOND_MS;
const TICK_MS = 250;
/** The map leaves this much of a short screen to the rest, so that the button stays in sight. */
const AROUND_MAP_PT = 400;
const MAP_PT = { least: 150, most: 290 };

/** The verdict, over the map and the site's clock. */
export function GateCard({ words, site, fix, onWaitOver }: Props) {
  const t = useTexts('attendance');
  const { Map } = useDevice();
  const room = useWindowDimensions().height - AROUND_MAP_PT;
  const meta = joinMeta(words.meta);
  return (
    <Card>
      <Row>
        {onWaitOver ? <Countdown onOver={onWaitOver} /> : <Well icon={words.icon} tone={words.tone} />}
        <Stack gap="none" fill>
          <Text variant="row" color={words.tone} role="status" aria-live="polite">
            {words.title}
          </Text>
          {meta ? <Text variant="meta">{meta}</Text> : null}
        </Stack>
      </Row>
      {site && (
        <>
          <Map
            accessibilityLabel={t('gate.map', { site: site.name })}
            height={Math.min(MAP_PT.most, Math.max(MAP_PT.least, room))}
            fence={site}
            position={fix ?? undefined}
          />
          <SiteClock timeZone={site.timezone} />
        </>
      )}
    </Card>
  );
}

function SiteClock({ timeZone }: { timeZone: string }) {
  const format = useFormat();
  const now = useNow(TICK_MS);
  return (
    <Stack gap="none" align="center">
      <Text variant="clock" role="timer">
        {format.timeWithSeconds(now, timeZone)}
      </Text>
      <Text variant="meta">{format.dateOf(now, timeZone, 'long')}</Text>
    </Stack>
  );
}

function Countdown({ onOver }: { onOver: () => void }) {
  const t = useTexts('attendance');
  const now = useNow(TICK_MS);
  const [startedAt] = useState(now);
  const leftMs = Math.max(0, ACCURACY_WAIT_MS - msBetween(startedAt, now));
  const seconds = Math.ceil(leftMs / SECOND_MS);
  useEffect(() => {
    if (seconds === 0) onOver();
  }, [seconds, onOver]);
  return (
    <Ring size={40} share={leftMs / ACCURACY_WAIT_MS} label={t('gate.secondsLeft', { seconds })}>
      <Text variant="pill" evenDigits allowFontScaling={false}>
        {seconds}
      </Text>
    </Ring>
  );
}
