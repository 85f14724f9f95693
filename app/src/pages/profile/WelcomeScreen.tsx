import ArrowRight from 'iconsax-react-nativejs/dist/esm/ArrowRight';
import { FormCard } from '../../components/form/FormCard';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useTexts } from '../../i18n/useTexts';
import { useMember } from '../../session/useSession';
import { Cover } from '../auth/Cover';
import { WaysOut } from '../organizations/WaysOut';
import { ContactFields, useContactForm } from './ContactFields';

/** The first screen after joining. */
export function WelcomeScreen() {
  const t = useTexts('profile');
  const { organization } = useMember();
  const form = useContactForm();
  return (
    <Cover title={t('welcome.title', { name: organization.name })} prompt={t('welcome.prompt')}>
      <FormCard>
        <ContactFields form={form} />
        <SubmitButton form={form} label={t('welcome.start')} icon={ArrowRight} />
      </FormCard>
      <WaysOut />
    </Cover>
  );
}
