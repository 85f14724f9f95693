import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ScreenChromeContext } from '../../../components/screen/chrome';
import { Screen } from '../../../components/screen/Screen';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Well } from '../../../components/Well';
import { useTexts } from '../../../i18n/useTexts';
import { Cover } from '../Cover';
import { useHoldProgress } from './useHoldProgress';

/** Stands in for an SOS button whose screen closed in mid-hold. */
export function CountdownCover({ sinceMs, onCancel }: { sinceMs: number; onCancel: () => void }) {
  const t = useTexts('alerts');
  return (
    <Cover label={t('sos')} onClose={onCancel}>
      <ScreenChromeContext value={{}}>
        <Screen title={t('sos')} footer={<Button label={t('hold.cancel')} onPress={onCancel} />}>
          <Card>
            <Stack align="center" gap="small">
              <Well icon={Danger} tone="danger" size={64} />
              <SecondsLeft sinceMs={sinceMs} />
              <Text color="secondary" align="center">
                {t('ask.message')}
              </Text>
            </Stack>
          </Card>
        </Screen>
      </ScreenChromeContext>
    </Cover>
  );
}

function SecondsLeft({ sinceMs }: { sinceMs: number }) {
  const t = useTexts('alerts');
  const { seconds } = useHoldProgress(sinceMs);
  return (
    <Text variant="title" color="danger" heading={2} align="center" evenDigits>
      {t('hold.sending', { seconds })}
    </Text>
  );
}
