import Scan from 'iconsax-react-nativejs/dist/esm/Scan';
import { useEffect, useEffectEvent } from 'react';
import { Button } from '../../components/Button';
import { Screen } from '../../components/screen/Screen';
import { useTexts } from '../../i18n/useTexts';
import { goInstead, useParams } from '../../routes/navigate';
import { useLookUp } from './useLookUp';
import { useOpenOwner } from './useOpenOwner';
import { Verdict } from './Verdict';

/** Where a label's own address leads staff, as when the phone's camera app reads it. */
export function LabelScreen() {
  const t = useTexts('tags');
  const [{ code }] = useParams<'Label'>();
  const lookUp = useLookUp(useOpenOwner());
  const ask = useEffectEvent(lookUp.ask);
  useEffect(() => ask({ method: 'qr', value: code }), [code]);
  return (
    <Screen
      title={t('label')}
      footer={<Button label={t('scan.again')} icon={Scan} onPress={() => goInstead('Scanner')} />}
    >
      <Verdict lookUp={lookUp} />
    </Screen>
  );
}
