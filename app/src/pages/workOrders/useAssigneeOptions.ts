import type { Assignee } from '@keyround/core/rollCall/records';
import CalendarRemove from 'iconsax-react-nativejs/dist/esm/CalendarRemove';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import User from 'iconsax-react-nativejs/dist/esm/User';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { useListOptions } from '../../services/useListOptions';
import { useRead } from '../../services/useRead';
import { nameOf } from '../../services/users';

function iconOf({ on_site, on_leave_until }: Assignee) {
  if (on_site) return Location;
  return on_leave_until ? CalendarRemove : User;
}

export function useAssigneeOptions(siteId: string | undefined, chosen?: unknown) {
  const t = useTexts('rollCall');
  const common = useTexts('common');
  const format = useFormat();
  const known = useRead('getUser', typeof chosen === 'string' && chosen ? { id: chosen } : null).data;
  const optionOf = (person: Assignee) => ({
    value: person.id,
    label: person.name,
    icon: iconOf(person),
    meta: [
      person.on_site && t('onSite'),
      person.on_leave_until && t('onLeaveUntil', { date: format.date(person.on_leave_until, 'short') }),
      common(`role.${person.role}`),
      person.open_orders > 0 ? t('openOrders', { count: person.open_orders }) : t('noOpenOrders'),
    ],
  });
  const knownOptions = known && [{ value: known.id, label: nameOf(known) }];
  return useListOptions('listAssignees', { site_id: siteId || undefined }, optionOf, knownOptions);
}
