import { isManager } from '@keyround/core/access/roles';
import { newestPresence } from '@keyround/core/alerts/rules';
import { isBefore } from '@keyround/core/values/time';
import { useState } from 'react';
import { useDevice } from '../../../domain/device';
import { useKept, useOutboxItems, useQueue } from '../../../outbox/useOutbox';
import { useOpenStay } from '../../../services/attendance';
import { useMember, useSession } from '../../../session/useSession';
import { useDutySite } from '../../attendance/useDutySite';
import { useKeepLifeline } from './lifeline';
import { contactsFor, ownSosOf } from './ownSos';
import { sendSos } from './sendSos';
import { useInterruptedHold } from './useInterruptedHold';

/** Where this device believes its person to be, counting what it has not been able to send. */
function useWhereabouts() {
  const { cache, overlays, outbox, me } = useSession();
  const { clock } = useDevice();
  const stay = useOpenStay();
  function siteId() {
    const patrols = cache.kept('getMyPatrols');
    const runs = patrols ? overlays.withWaiting('getMyPatrols', patrols, outbox.items.get(), me).runs : [];
    return newestPresence([
      ...(stay && isBefore(clock.now(), stay.overdue_at)
        ? [{ site_id: stay.site_id, since: stay.in_at }]
        : []),
      ...runs.flatMap(({ site_id, started_at, status, guard_id }) =>
        status === 'in_progress' && guard_id === me.id && started_at ? { site_id, since: started_at } : [],
      ),
    ])?.site_id;
  }
  return { isCheckedIn: stay !== undefined, siteId };
}

export function useOwnSos() {
  const { role, organization } = useMember();
  const { location } = useDevice();
  const queue = useQueue();
  const whereabouts = useWhereabouts();
  const dutySite = useDutySite();
  const { data } = useKept('getMySos');
  const latest = ownSosOf(data?.alert ?? null, useOutboxItems());
  const [isShown, setIsShown] = useState(latest?.stage === 'not_sent' || latest?.stage === 'sent');
  const [finishedId, setFinishedId] = useState(latest?.stage === 'resolved' ? latest.id : null);

  const sos = latest?.id === finishedId ? null : latest;
  const isOpen = sos !== null && sos.stage !== 'resolved';
  const numbers = {
    contacts: contactsFor(data?.contacts ?? [], sos?.siteId ?? dutySite?.id ?? null),
    emergencyPhone: data?.emergency_phone ?? organization.emergency_phone,
  };
  useKeepLifeline(data && { ...numbers, hasUnsentSos: sos?.stage === 'not_sent' });

  function send() {
    setFinishedId(latest?.stage === 'resolved' ? latest.id : null);
    setIsShown(true);
    void sendSos(location, queue, whereabouts.siteId());
  }
  const interrupted = useInterruptedHold(send);

  return {
    sos,
    numbers,
    isShown,
    hasButton: !isManager(role) || whereabouts.isCheckedIn || isOpen,
    hasResponders: data?.has_responders ?? true,
    /** They may be hiding. */
    mustStaySilent: isOpen && sos.safe === 'unsaid',
    send,
    interrupted,
    saySafe: () => void queue('reportSafe', {}),
    show: () => setIsShown(true),
    hide: () => {
      setIsShown(false);
      if (sos?.stage === 'resolved') setFinishedId(sos.id);
    },
  };
}

export type OwnSosControl = ReturnType<typeof useOwnSos>;
