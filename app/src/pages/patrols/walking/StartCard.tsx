import { EARLY_START_MS, fitsSlot } from '@keyround/core/patrols/slots';
import { plusMs, type Instant } from '@keyround/core/values/time';
import { useState } from 'react';
import { SummaryCard } from '../../../components/detail/SummaryCard';
import { Text } from '../../../components/Text';
import { useDevice } from '../../../domain/device';
import { confirm } from '../../../feedback/confirm';
import { useFormat } from '../../../i18n/useFormat';
import { useTexts } from '../../../i18n/useTexts';
import { useQueue } from '../../../outbox/useOutbox';
import { go } from '../../../routes/navigate';
import { useSites } from '../../../services/sites';
import { useAction } from '../../../services/useWrite';
import { askForLocation } from './askForLocation';
import { LocationRefused } from './LocationRefused';
import type { NextPatrol } from './nextPatrols';
import { SlideToStart } from './SlideToStart';
import { useNextPatrolWords } from './useNextPatrolWords';

export function StartCard({ patrol, now }: { patrol: NextPatrol; now: Instant }) {
  const { route, slot } = patrol;
  const t = useTexts('walking');
  const format = useFormat();
  const describe = useNextPatrolWords(now);
  const zone = useSites().zoneOf(route.site_id);
  const { location, vibrate } = useDevice();
  const queue = useQueue();
  const [refused, setRefused] = useState(false);

  const start = useAction(async ({ askFirst }: { askFirst: boolean }) => {
    const question = { title: t('start.question', { name: route.name }), confirmLabel: t('start') };
    if (askFirst && !(await confirm(question))) return;
    const allowed = await askForLocation(location);
    setRefused(!allowed);
    if (!allowed) return;
    const id = await queue('startRun', { route_id: route.id, route_version: route.version });
    vibrate('thud');
    go('Walk', { id, camera: 'open' });
  });
  const isEarly = slot !== undefined && !fitsSlot(slot, now);

  return (
    <SummaryCard {...describe(patrol)} tile>
      {refused && <LocationRefused />}
      <SlideToStart
        label={t(isEarly ? 'slide.extra' : 'slide')}
        aria-label={t('start.named', { name: route.name })}
        busy={start.busy}
        onSlide={() => start.run({ askFirst: false })}
        onTap={() => start.run({ askFirst: true })}
      />
      {isEarly && (
        <Text variant="meta" align="center">
          {t('opensAt', {
            time: format.time(slot, zone),
            opens: format.time(plusMs(slot, -EARLY_START_MS), zone),
          })}
        </Text>
      )}
    </SummaryCard>
  );
}
