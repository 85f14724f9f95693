import { isStaff } from '@keyround/core/access/roles';
import type { User } from '@keyround/core/users/contract';
import ClipboardText from 'iconsax-react-nativejs/dist/esm/ClipboardText';
import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import Routing from 'iconsax-react-nativejs/dist/esm/Routing';
import Timer1 from 'iconsax-react-nativejs/dist/esm/Timer1';
import { Menu, MenuItem } from '../../components/detail/Menu';
import { useTexts } from '../../i18n/useTexts';
import { go } from '../../routes/navigate';

/** Leads a manager to each list, narrowed to this person. */
export function PersonRecords({ person: { id, role } }: { person: User }) {
  const timesheets = useTexts('timesheets');
  const workOrders = useTexts('workOrders');
  const patrols = useTexts('patrols');
  const incidents = useTexts('incidents');
  if (!isStaff(role)) return null;
  return (
    <Menu>
      <MenuItem label={timesheets('one')} icon={Timer1} onPress={() => go('Timesheet', { user_id: id })} />
      {role === 'technician' && (
        <MenuItem
          label={workOrders('title')}
          icon={ClipboardText}
          onPress={() => go('WorkOrders', { assignee_id: id })}
        />
      )}
      {role === 'guard' && (
        <MenuItem
          label={patrols('title')}
          icon={Routing}
          onPress={() => go('Patrols', { view: 'history', guard_id: id })}
        />
      )}
      <MenuItem
        label={incidents('title')}
        icon={Danger}
        onPress={() => go('Incidents', { reporter_id: id })}
      />
    </Menu>
  );
}
