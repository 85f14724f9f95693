import type { Scan } from '@keyround/core/tags/labelValue';
import { useWindowDimensions } from 'react-native';
import { Screen } from '../../components/screen/Screen';
import { useTexts } from '../../i18n/useTexts';
import { CodeBox } from './CodeBox';
import { ScannerView } from './ScannerView';
import { useLookUp } from './useLookUp';
import { useOpenOwner } from './useOpenOwner';
import { Verdict } from './Verdict';

/** Of the window's height. The picture gives way to a verdict, so that both are in sight. */
const PICTURE_SHARE = { alone: 0.56, withVerdict: 0.34 };

export function ScannerScreen() {
  const t = useTexts('tags');
  const { height } = useWindowDimensions();
  const lookUp = useLookUp(useOpenOwner());

  function onScan(scan: Scan) {
    // A label that drifts back into view must not close the picker that is binding it.
    if (lookUp.error || scan.value !== lookUp.asked?.value) lookUp.ask(scan);
  }

  return (
    <Screen title={t('scan')} subtitle={t('scan.prompt')}>
      <ScannerView
        onScan={onScan}
        tone={lookUp.tone}
        heightPt={height * PICTURE_SHARE[lookUp.asked ? 'withVerdict' : 'alone']}
      >
        <Verdict lookUp={lookUp} />
        <CodeBox lookUp={lookUp} onPage />
      </ScannerView>
    </Screen>
  );
}
