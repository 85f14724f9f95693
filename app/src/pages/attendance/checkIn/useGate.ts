import type { MyAttendance } from '@keyround/core/attendance/records';
import { SECOND_MS } from '@keyround/core/values/time';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useDevice } from '../../../domain/device';
import { useConsent } from '../../../hooks/useConsent';
import { useLivePosition } from '../../../hooks/useLivePosition';
import { useNow } from '../../../hooks/useNow';
import { useOnReturn } from '../../../hooks/useOnReturn';
import { useParams } from '../../../routes/navigate';
import { useSites } from '../../../services/sites';
import { dutyAt } from '../dutyAt';
import { gateOf, likeliestSite, shiftAt } from './gate';
import { useGateWords } from './useGateWords';
import { useIsApproximate } from './useIsApproximate';

/** Follows the position, and keeps the verdict on checking in or out up to date. */
export function useGate(type: 'in' | 'out', mine: MyAttendance, { enabled }: { enabled: boolean }) {
  const { active, byId } = useSites();
  const [{ site_id }] = useParams<'CheckIn'>();
  const isFocused = useIsFocused();
  const position = useLivePosition({ enabled: enabled && isFocused });
  const isApproximate = useIsApproximate(position);
  const camera = useConsent(useDevice().camera);
  const now = useNow(SECOND_MS);
  const [hasWaitedLongEnough, setWaitedLongEnough] = useState(false);

  const site =
    type === 'out'
      ? byId(mine.stays.find(({ open }) => open)?.site_id)
      : (active.find(({ id }) => id === site_id) ?? likeliestSite(active, position.fix, mine, now));
  const gate = gateOf({ type, site, position, isApproximate, camera: camera.consent, mine, now });
  if (hasWaitedLongEnough && gate.kind !== 'inaccurate') setWaitedLongEnough(false);

  function locateAgain() {
    setWaitedLongEnough(false);
    position.retry();
  }
  // The last fix before the app was put away says nothing of where the person is now.
  useOnReturn(() => (position.fix || isApproximate) && locateAgain());

  const words = useGateWords(gate, { hasWaitedLongEnough, locateAgain, askForCamera: camera.ask });
  const isWaiting = gate.kind === 'inaccurate' && !hasWaitedLongEnough;
  return {
    gate,
    camera,
    shift: type === 'in' ? site && shiftAt(site, mine, now) : dutyAt(mine, now).shift,
    card: {
      words,
      site,
      fix: position.fix,
      onWaitOver: isWaiting ? () => setWaitedLongEnough(true) : undefined,
    },
  };
}
