import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import CloudChange from 'iconsax-react-nativejs/dist/esm/CloudChange';
import CloudCross from 'iconsax-react-nativejs/dist/esm/CloudCross';
import Refresh from 'iconsax-react-nativejs/dist/esm/Refresh';
import { useEffect, useState, type ComponentProps } from 'react';
import { Banner } from '../../components/Banner';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { useDevice } from '../../domain/device';
import type { Updates } from '../../domain/updates';
import { useTexts } from '../../i18n/useTexts';
import { useIsLiveDown } from '../../live/useLiveChannel';
import { useOutboxItems } from '../../outbox/useOutbox';
import { go } from '../../routes/navigate';
import { useSession } from '../../session/useSession';
import { useSignal } from '../../utils/signal';
import { isOnScreen, useDataAge } from './useDataAge';

/** With a signal a record is gone in a moment, and a banner for that would only make the screen jump. */
const QUIET_MS = 3000;

/** The one line about the connection that every screen has. It says nothing while all is well. */
export function ConnectionBanner() {
  const t = useTexts('sync');
  const { updates } = useDevice();
  const isReachable = useSignal(useSession().reachable);
  const isLiveDown = useIsLiveDown();
  const items = useOutboxItems();
  const parked = items.filter((item) => item.refusal).length;
  const isBacklog = useHasLasted(items.length > 0);
  const isNotLive = useHasLasted(isLiveDown && isReachable);

  if (!isReachable) return <NoSignal parked={parked} waiting={items.length - parked} />;
  if (parked > 0) return <SyncLink tone="danger" message={t('banner.parked', { count: parked })} />;
  if (isBacklog)
    return (
      <SyncLink tone="accent" icon={CloudChange} message={t('banner.sending', { count: items.length })} />
    );
  if (isNotLive) return <Banner tone="neutral" icon={Refresh} message={t('banner.notLive')} />;
  return updates && <UpdateOffer updates={updates} />;
}

function NoSignal({ parked, waiting }: { parked: number; waiting: number }) {
  const t = useTexts('sync');
  const ago = useDataAge(isOnScreen);
  const sentences = [
    t('banner.noSignal'),
    waiting > 0 && t('banner.saved', { count: waiting }),
    parked > 0 && t('banner.parked', { count: parked }),
  ];
  return (
    <SyncLink
      tone={parked > 0 ? 'danger' : 'warning'}
      icon={CloudCross}
      message={sentences.filter(Boolean).join(' ')}
      note={ago ? t('banner.age', { ago }) : undefined}
    />
  );
}

function SyncLink(banner: ComponentProps<typeof Banner>) {
  const t = useTexts('sync');
  return (
    <Tappable
      onPress={() => go('Sync')}
      aria-label={[banner.message, banner.note, t('open')].filter(Boolean).join(' ')}
    >
      <Banner {...banner} trailing={<Icon icon={ArrowRight2} color={banner.tone} size={14} />} />
    </Tappable>
  );
}

function UpdateOffer({ updates }: { updates: Updates }) {
  const t = useTexts('sync');
  if (!useSignal(updates.isReady)) return null;
  const reload = { label: t('banner.reload'), onPress: updates.restart };
  return <Banner tone="accent" icon={Refresh} message={t('banner.update')} action={reload} />;
}

function useHasLasted(condition: boolean) {
  const [hasLasted, setHasLasted] = useState(false);
  useEffect(() => {
    if (!condition) return;
    const timer = setTimeout(() => setHasLasted(true), QUIET_MS);
    return () => {
      clearTimeout(timer);
      setHasLasted(false);
    };
  }, [condition]);
  return condition && hasLasted;
}
