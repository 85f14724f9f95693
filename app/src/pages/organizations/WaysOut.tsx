import { Button } from '../../components/Button';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useTexts } from '../../i18n/useTexts';
import { useIsSoleMember } from '../../services/users';
import { useMe } from '../../session/useSession';
import { useDepartures } from '../profile/useDepartures';

/** Under the first steps, which come before the profile can be reached. */
export function WaysOut() {
  const t = useTexts('profile');
  const { email, role } = useMe();
  const { signOut, leaveOrganization, deleteAccount } = useDepartures();
  const isSoleMember = useIsSoleMember();
  const quietly = { variant: 'link', color: 'secondary' } as const;
  return (
    <Stack gap="none">
      <Text variant="meta" align="center">
        {t('signedInAs', { email })}
      </Text>
      <Row justify="center" gap="none" wrap>
        <Button {...quietly} {...signOut} />
        {isSoleMember && <Button {...quietly} {...leaveOrganization} />}
        {!role && <Button {...quietly} {...deleteAccount} />}
      </Row>
    </Stack>
  );
}
