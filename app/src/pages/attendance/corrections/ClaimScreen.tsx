import * as input from '@keyround/core/api/inputs';
import { checkClaim } from '@keyround/core/attendance/claims';
import { stayInTheWay, stayToClose } from '@keyround/core/attendance/ledger';
import type { Stay } from '@keyround/core/attendance/records';
import type { Shift } from '@keyround/core/attendance/shiftMatch';
import Send2 from 'iconsax-react-nativejs/dist/esm/Send2';
import { isBefore } from '@keyround/core/values/time';
import { useState } from 'react';
import { Banner } from '../../../components/Banner';
import { FormCard } from '../../../components/form/FormCard';
import { FormScreen } from '../../../components/form/FormScreen';
import { useSubmitForm } from '../../../components/form/useSubmitForm';
import { Screen } from '../../../components/screen/Screen';
import { NotLoaded } from '../../../components/states/QueryState';
import { useDevice } from '../../../domain/device';
import { toast } from '../../../feedback/toast';
import { useTexts } from '../../../i18n/useTexts';
import type { OutboxItem, Stamped } from '../../../outbox/queuedWrite';
import { useKept, useQueue, useUnsent } from '../../../outbox/useOutbox';
import { goBack, useParams } from '../../../routes/navigate';
import { useSites } from '../../../services/sites';
import { useRead } from '../../../services/useRead';
import { useSession } from '../../../session/useSession';
import { SiteField } from '../../sites/SiteField';
import { useDutySite } from '../useDutySite';
import { TimesFields } from './TimesFields';
import { changedTimes, fromTyped, likelyCheckOut, toTyped, typedTimes } from './typedTimes';

const schema = typedTimes.extend({ site_id: input.id });

/** A person's own account of a time, for a manager to decide on. It works with no signal. */
export function ClaimScreen() {
  const t = useTexts('attendance');
  const [params] = useParams<'Claim'>();
  const [parked] = useState(useUnsent(params.parked));
  const mine = useKept('getMyAttendance');
  const refused = refusedIn(parked);
  const stayId = params.stay_id ?? refused?.check_in_id;
  const stays = mine.data?.stays ?? [];
  const kept = stays.find(({ id }) => id === stayId) ?? (refused && sameVisit(stays, refused));
  const needsOlder = Boolean(params.stay_id && mine.data && !kept);
  const older = useRead('getStay', needsOlder && stayId ? { id: stayId } : null);
  const stay = kept ?? older.data;
  const { loaded } = useSites();

  if (mine.data && loaded && (stay || !needsOlder)) {
    return (
      <ClaimForm
        stay={stay}
        shifts={older.data?.shifts ?? mine.data.shifts}
        parked={parked}
        siteId={params.site_id}
      />
    );
  }
  return (
    <Screen title={t('claim.title')}>
      <NotLoaded query={needsOlder ? older : mine} />
    </Screen>
  );
}

const refusedIn = (parked: OutboxItem | undefined) =>
  parked?.input as Stamped<'recordAttendance'> | undefined;

/** The stay that a manager recorded while this check-in or check-out waited on the phone. */
function sameVisit(stays: Stay[], { type, site_id, at }: Stamped<'recordAttendance'>) {
  const check_in_id = stays.findLast((each) => !each.cancelled && !isBefore(at, each.in_at))?.id;
  const stay = type === 'in' ? stayInTheWay(stays, at) : stayToClose(stays, { site_id, at, check_in_id });
  return stay?.site_id === site_id && stay.in_source === 'manager' && isBefore(at, stay.overdue_at)
    ? stay
    : undefined;
}

type FormProps = {
  stay: Stay | undefined;
  shifts: Shift[];
  parked: OutboxItem | undefined;
  siteId: string | undefined;
};

function ClaimForm({ stay: about, shifts, parked, siteId }: FormProps) {
  const t = useTexts('attendance');
  const { clock, newId } = useDevice();
  const { outbox } = useSession();
  const { active, zoneOf, nameOf } = useSites();
  const onDuty = useDutySite();
  const queue = useQueue();
  const refused = refusedIn(parked);
  // A cancelled stay is claimed afresh, as a whole.
  const stay = about?.cancelled ? undefined : about;
  const site_id = about?.site_id ?? refused?.site_id ?? siteId ?? onDuty?.id;

  const [{ clientId, offered }] = useState(() => {
    const now = clock.now();
    const in_at = refused?.type === 'in' ? refused.at : (about?.in_at ?? refused?.at ?? now);
    const out_at =
      refused?.type === 'out'
        ? refused.at
        : (about?.out_at ?? (about && !refused ? likelyCheckOut(about, shifts, now) : undefined));
    return { clientId: newId(), offered: { in_at, out_at } };
  });

  const form = useSubmitForm({
    schema,
    defaults: { ...toTyped(offered, zoneOf(site_id)), site_id },
    async onSubmit(typed) {
      const times = changedTimes(fromTyped(typed, zoneOf(typed.site_id), offered), stay);
      checkClaim(times, stay, clock.now());
      const claim = { ...times, site_id: typed.site_id, stay_id: stay?.id, reason: typed.reason };
      if (parked) await outbox.replace(parked, 'claimTime', { ...claim, at: clock.now() });
      else await queue('claimTime', { ...claim, client_id: clientId });
      toast.success(t('claim.saved'));
      goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('claim.title')}
      subtitle={about ? nameOf(site_id) : t('claim.subtitle')}
      submitLabel={t('claim.send')}
      submitIcon={Send2}
    >
      {parked?.refusal ? (
        <Banner title={t('done.refused')} message={parked.refusal.message} />
      ) : (
        <Banner tone="accent" message={t('claim.explained')} />
      )}
      <FormCard>
        {!about && active.length !== 1 && <SiteField form={form} name="site_id" />}
        <TimesFields form={form} mayBeOpen={!stay?.out_at} />
      </FormCard>
    </FormScreen>
  );
}
