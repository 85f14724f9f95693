import type { Alert } from '@keyround/core/alerts/contract';
import CloudCross from 'iconsax-react-nativejs/dist/esm/CloudCross';
import Send2 from 'iconsax-react-nativejs/dist/esm/Send2';
import ShieldTick from 'iconsax-react-nativejs/dist/esm/ShieldTick';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import type { Translate } from '../../i18n/i18n';

export const stageLooks = {
  not_sent: { icon: CloudCross, tone: 'danger' },
  sent: { icon: Send2, tone: 'warning' },
  acknowledged: { icon: ShieldTick, tone: 'good' },
  resolved: { icon: TickCircle, tone: 'good' },
} as const;

export const statusTones = { active: 'danger', acknowledged: 'warning', resolved: 'good' } as const;

export const statusPill = (t: Translate<'alerts'>, { status }: Alert) => ({
  label: t(`status.${status}`),
  tone: statusTones[status],
});

export const alertTitle = (t: Translate<'alerts'>, { drill, sender }: Alert) =>
  t(drill ? 'drillFrom' : 'sosFrom', { name: sender.name });

/** Who has dealt with it, if anyone has. */
export function answerTo(t: Translate<'alerts'>, { status, acknowledger, resolver }: Alert) {
  if (status === 'active') return undefined;
  const by = status === 'resolved' ? resolver : acknowledger;
  return by ? t(`own.${status}`, { name: by.name }) : t('event.ended');
}
