import { FormCard } from '../../components/form/FormCard';
import { FormScreen } from '../../components/form/FormScreen';
import { Text } from '../../components/Text';
import { toast } from '../../feedback/toast';
import { useTexts } from '../../i18n/useTexts';
import { goBack } from '../../routes/navigate';
import { useMe } from '../../session/useSession';
import { ContactFields, useContactForm } from './ContactFields';

export function ProfileEditorScreen() {
  const t = useTexts('profile');
  const { email } = useMe();
  const form = useContactForm(() => {
    toast.success(t('saved'));
    goBack();
  });
  return (
    <FormScreen form={form} title={t('edit')} subtitle={email}>
      <FormCard>
        <ContactFields form={form} />
      </FormCard>
      <Text variant="meta" align="center">
        {t('edit.rest')}
      </Text>
    </FormScreen>
  );
}
