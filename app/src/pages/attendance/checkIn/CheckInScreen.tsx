import type { MyAttendance } from '@keyround/core/attendance/records';
import Camera from 'iconsax-react-nativejs/dist/esm/Camera';
import LoginCurve from 'iconsax-react-nativejs/dist/esm/LoginCurve';
import LogoutCurve from 'iconsax-react-nativejs/dist/esm/LogoutCurve';
import MessageQuestion from 'iconsax-react-nativejs/dist/esm/MessageQuestion';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Menu, MenuItem } from '../../../components/detail/Menu';
import { Screen } from '../../../components/screen/Screen';
import { NotLoaded } from '../../../components/states/QueryState';
import { useDevice } from '../../../domain/device';
import type { Photo } from '../../../domain/photo';
import { toast } from '../../../feedback/toast';
import { useTexts } from '../../../i18n/useTexts';
import { useKept, useQueue } from '../../../outbox/useOutbox';
import { goBack, goInstead } from '../../../routes/navigate';
import { useSites } from '../../../services/sites';
import { useAction } from '../../../services/useWrite';
import { AtTheGate } from '../../handover/AtTheGate';
import { PhotoCamera } from '../../photos/PhotoCamera';
import { isOpen, type OpenGate } from './gate';
import { GateCard } from './GateCard';
import { LatestRecords } from './LatestRecords';
import { OutcomeCard, type Made } from './OutcomeCard';
import { SiteChoice } from './SiteChoice';
import { useGate } from './useGate';

type Props = { type: 'in' | 'out' };

export const CheckInScreen = () => <WhenKept type="in" />;
export const CheckOutScreen = () => <WhenKept type="out" />;

function WhenKept({ type }: Props) {
  const t = useTexts('attendance');
  const mine = useKept('getMyAttendance');
  const { loaded } = useSites();
  if (mine.data && loaded) return <Checking type={type} mine={mine.data} />;
  return (
    <Screen title={t(`action.${type}`)}>
      <NotLoaded query={mine} />
    </Screen>
  );
}

const icons = { in: LoginCurve, out: LogoutCurve };

function Checking({ type, mine }: Props & { mine: MyAttendance }) {
  const t = useTexts('attendance');
  const common = useTexts('common');
  const { clock, vibrate } = useDevice();
  const { nameOf } = useSites();
  const queue = useQueue();
  const [made, setMade] = useState<Made>();
  const [isPosing, setPosing] = useState(false);
  const { gate, camera, shift, card } = useGate(type, mine, { enabled: !made });
  const needsSelfie = type === 'in' && card.site?.selfie_required;
  const openStay = mine.stays.find(({ open }) => open);

  const record = useAction(async ({ site, fix, closes, selfie }: OpenGate & { selfie?: Photo }) => {
    const at = clock.now();
    const id = await queue(
      'recordAttendance',
      { ...fix, at, type, site_id: site.id, check_in_id: closes?.id },
      selfie?.uri,
    );
    vibrate('success');
    setMade({ id, type, siteId: site.id, at });
  });

  function begin() {
    if (!isOpen(gate)) return;
    if (!needsSelfie) return record.run(gate);
    camera.ask();
    setPosing(true);
  }

  function finishWith(selfie: Photo) {
    setPosing(false);
    if (isOpen(gate)) record.run({ ...gate, selfie });
    else toast.warning(t('gate.lostWhilePosing'));
  }

  return (
    <Screen
      title={t(`action.${type}`)}
      subtitle={made ? nameOf(made.siteId) : [card.site?.name, shift?.name]}
      footer={made && <Button label={common('done')} onPress={goBack} />}
    >
      {made ? (
        <>
          <OutcomeCard made={made} stays={mine.stays} />
          <AtTheGate made={made} />
        </>
      ) : (
        <>
          <GateCard {...card} />
          {card.words.wayForward ? (
            <Button {...card.words.wayForward} variant="accent" />
          ) : (
            <Button
              label={t(gate.kind === 'unscheduled' ? 'action.unscheduled' : `action.${type}`)}
              icon={needsSelfie ? Camera : icons[type]}
              disabled={!isOpen(gate)}
              busy={record.busy}
              onPress={begin}
            />
          )}
          <Menu>
            <MenuItem
              icon={MessageQuestion}
              tone="accent"
              label={t(openStay && (type === 'in' || isOpen(gate)) ? 'claim.leftEarlier' : 'claim.ask')}
              onPress={() =>
                goInstead('Claim', openStay ? { stay_id: openStay.id } : { site_id: card.site?.id })
              }
            />
            {type === 'in' && <SiteChoice siteId={card.site?.id} />}
          </Menu>
        </>
      )}
      <LatestRecords stays={mine.stays} />
      {isPosing && camera.consent === 'granted' && (
        <PhotoCamera
          facing="front"
          title={t('selfie')}
          onPhoto={finishWith}
          onClose={() => setPosing(false)}
        />
      )}
    </Screen>
  );
}
