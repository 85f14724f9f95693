import { MAX_ACCURACY_M } from '@keyround/core/attendance/geofence';
import { metresBetween } from '@keyround/core/values/geo';
import CalendarRemove from 'iconsax-react-nativejs/dist/esm/CalendarRemove';
import CameraSlash from 'iconsax-react-nativejs/dist/esm/CameraSlash';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import Gps from 'iconsax-react-nativejs/dist/esm/Gps';
import GpsSlash from 'iconsax-react-nativejs/dist/esm/GpsSlash';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import LocationSlash from 'iconsax-react-nativejs/dist/esm/LocationSlash';
import LocationTick from 'iconsax-react-nativejs/dist/esm/LocationTick';
import type { Action } from '../../../components/Button';
import type { Glyph } from '../../../components/Icon';
import { useDevice } from '../../../domain/device';
import type { Fix } from '../../../domain/location';
import { useFormat } from '../../../i18n/useFormat';
import { useLanguage, useTexts } from '../../../i18n/useTexts';
import { goInstead } from '../../../routes/navigate';
import { useSites } from '../../../services/sites';
import type { Tone } from '../../../theme/palette';
import type { Meta } from '../../../utils/joinMeta';
import type { Gate } from './gate';

export interface GateWords {
  title: string;
  meta: Meta;
  icon: Glyph;
  tone: Tone;
  wayForward?: Action;
}

interface Retries {
  hasWaitedLongEnough: boolean;
  locateAgain: () => void;
  askForCamera: () => void;
}

/** A reason and a way forward for each state of the gate. */
export function useGateWords(
  gate: Gate,
  { hasWaitedLongEnough, locateAgain, askForCamera }: Retries,
): GateWords {
  const t = useTexts('attendance');
  const common = useTexts('common');
  const language = useLanguage();
  const format = useFormat();
  const { zoneOf, nameOf } = useSites();
  const { openSettings, kind: device } = useDevice();

  const retry = (onPress: () => void) => ({ label: common('retry'), onPress });
  const settingsOr = (onRetry: () => void) =>
    openSettings ? { label: t('gate.openSettings'), onPress: () => void openSettings() } : retry(onRetry);
  const accuracyOf = (fix: Fix) => t('gate.accuracy', { accuracy: Math.ceil(fix.accuracy_m) });
  const blocked = (icon: Glyph, title: string, meta: Meta, wayForward?: Action): GateWords => ({
    icon,
    tone: 'danger',
    title,
    meta,
    wayForward,
  });

  switch (gate.kind) {
    case 'ready':
    case 'unscheduled': {
      const meta = [
        t('gate.fromCentre', { distance: format.metres(metresBetween(gate.fix, gate.site)) }),
        accuracyOf(gate.fix),
      ];
      return gate.kind === 'ready'
        ? { icon: LocationTick, tone: 'good', title: t('gate.ready'), meta }
        : { icon: CalendarRemove, tone: 'warning', title: t('gate.noShift'), meta };
    }
    case 'inaccurate': {
      const meta = gate.fix
        ? t('gate.needsAccuracy', { accuracy: Math.ceil(gate.fix.accuracy_m), limit: MAX_ACCURACY_M })
        : t('gate.noFix');
      return hasWaitedLongEnough
        ? blocked(GpsSlash, t('gate.gaveUp'), [meta, t('gate.goOutside')], retry(locateAgain))
        : { icon: Gps, tone: 'accent', title: t('gate.waiting'), meta };
    }
    case 'outside_geofence':
      return blocked(Location, gate.problem.wording(language), [
        t('gate.moveWithin', { radius: gate.site.radius_m }),
        accuracyOf(gate.fix),
      ]);
    case 'mock_location':
      return blocked(GpsSlash, gate.problem.wording(language), t('gate.unmock'), retry(locateAgain));
    case 'location_denied':
      return blocked(
        LocationSlash,
        t('gate.locationDenied'),
        t(`gate.allowLocation.${device}`),
        settingsOr(locateAgain),
      );
    case 'location_unavailable':
      return blocked(GpsSlash, t('gate.locationOff'), t('gate.switchOn'), retry(locateAgain));
    case 'location_approximate':
      return blocked(GpsSlash, t('gate.approximate'), t('gate.allowPrecise'), settingsOr(locateAgain));
    case 'camera_denied':
      return blocked(
        CameraSlash,
        t('gate.selfieNeeded'),
        t(`gate.allowCamera.${device}`),
        settingsOr(askForCamera),
      );
    case 'camera_unavailable':
      return blocked(CameraSlash, t('gate.selfieNeeded'), t('gate.noCamera'));
    case 'no_site':
      return blocked(LocationSlash, t('gate.noSite'), t('gate.askForSite'));
    case 'not_in':
      return blocked(Clock, t('card.notIn'), null, {
        label: t('action.in'),
        onPress: () => goInstead('CheckIn'),
      });
    case 'already_in': {
      const { site_id, in_at, open } = gate.stay;
      const meta = [nameOf(site_id), t('stay.since', { time: format.when(in_at, zoneOf(site_id)) })];
      return blocked(
        Clock,
        t('gate.alreadyIn'),
        meta,
        open ? { label: t('action.out'), onPress: () => goInstead('CheckOut') } : undefined,
      );
    }
  }
}
