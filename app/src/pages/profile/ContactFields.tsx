import { isStaff } from '@keyround/core/access/roles';
import User from 'iconsax-react-nativejs/dist/esm/User';
import { useDispatch } from 'react-redux';
import { z } from 'zod';
import { TextField } from '../../components/form/TextField';
import { useSubmitForm } from '../../components/form/useSubmitForm';
import { useTexts } from '../../i18n/useTexts';
import { meRefreshed } from '../../redux/deviceState';
import { useWrite } from '../../services/useWrite';
import { useMember } from '../../session/useSession';
import * as input from '@keyround/core/api/inputs';

const ofOccupant = z.object({ name: input.line, phone: input.phone });
const ofStaff = ofOccupant.extend({ phone: input.phone.min(1) });

/** One's own name and phone. Staff must give the phone, since it is the one called after an SOS. */
export function useContactForm(onSaved?: () => void) {
  const { name, phone, role } = useMember();
  const write = useWrite();
  const dispatch = useDispatch();
  return useSubmitForm({
    schema: isStaff(role) ? ofStaff : ofOccupant,
    defaults: { name, phone },
    async onSubmit(values) {
      dispatch(meRefreshed(await write('editMe', values)));
      onSaved?.();
    },
  });
}

export function ContactFields({ form }: { form: ReturnType<typeof useContactForm> }) {
  const t = useTexts('profile');
  const common = useTexts('common');
  const worksHere = isStaff(useMember().role);
  return (
    <>
      <TextField
        form={form}
        name="name"
        label={t('fullName')}
        icon={User}
        autoCapitalize="words"
        autoComplete="name"
      />
      <TextField
        form={form}
        name="phone"
        kind="phone"
        label={common('phone')}
        hint={t(worksHere ? 'phone.staff' : 'phone.occupant')}
        optional={!worksHere}
      />
    </>
  );
}
