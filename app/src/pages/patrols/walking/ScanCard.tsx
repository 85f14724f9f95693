import type { Stop } from '@keyround/core/patrolRoutes/contract';
import type { MyPatrols, StartedRun } from '@keyround/core/patrols/contract';
import { useIsFocused } from '@react-navigation/native';
import ArrowSwapVertical from 'iconsax-react-nativejs/dist/esm/ArrowSwapVertical';
import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import Repeat from 'iconsax-react-nativejs/dist/esm/Repeat';
import Scan from 'iconsax-react-nativejs/dist/esm/Scan';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { SummaryCard } from '../../../components/detail/SummaryCard';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useNfcTags } from '../../../hooks/useNfcTags';
import { useTexts } from '../../../i18n/useTexts';
import { useParams } from '../../../routes/navigate';
import { ScannerView } from '../../tags/ScannerView';
import { isOpen, progressOf } from '../progress';
import { LocationRefused } from './LocationRefused';
import { useRecentFix } from './useRecentFix';
import { useScanning } from './useScanning';

type Props = {
  kept: MyPatrols;
  run: StartedRun;
  /** Something else needs the camera. */
  paused: boolean;
  onSkip: (stop: Stop) => void;
};

const SCANNER_HEIGHT_PT = 210;

const looks = {
  good: { tone: 'good', icon: TickCircle },
  repeated: { tone: 'neutral', icon: Repeat },
  outOfOrder: { tone: 'warning', icon: ArrowSwapVertical },
  offRoute: { tone: 'danger', icon: CloseCircle },
} as const;

/** The next checkpoint, with the scanner that stays open from one to the next. */
export function ScanCard({ kept, run, paused, onSkip }: Props) {
  const t = useTexts('walking');
  const nfcPrompt = useTexts('tags')('nfc.prompt');
  const [{ camera }, setParams] = useParams<'Walk'>();
  const next = progressOf(run).find(isOpen);
  const allScanned = run.scanned_count === run.checkpoint_count;
  const isReading = useIsFocused() && !allScanned;
  const { fix, isDenied } = useRecentFix(isReading);
  const { heard, onScan } = useScanning(kept, run, fix);

  const mayScan = !allScanned && !isDenied;
  const cameraOn = mayScan && camera === 'open' && !paused;
  useNfcTags({
    prompt: nfcPrompt,
    enabled: isReading && !isDenied && !cameraOn,
    onTag: (value) => onScan({ method: 'nfc', value }),
  });

  const verdict = heard && (
    <Banner
      {...looks[heard.signal]}
      message={heard.message}
      action={heard.keepAnyway && { label: t('sendAnyway'), onPress: heard.keepAnyway }}
    />
  );
  const heading = next
    ? { kicker: t('next'), title: next.name, icon: Location }
    : { title: t(allScanned ? 'allScanned' : 'noneLeft'), meta: t('finishNow'), icon: Flag };

  return (
    <SummaryCard {...heading}>
      {next?.instruction ? <Text color="secondary">{next.instruction}</Text> : null}
      {isDenied && <LocationRefused />}
      {cameraOn ? (
        <ScannerView onScan={onScan} tone={heard && looks[heard.signal].tone} heightPt={SCANNER_HEIGHT_PT}>
          {verdict}
        </ScannerView>
      ) : (
        verdict
      )}
      {mayScan && !cameraOn && (
        <Button
          variant="accent"
          icon={Scan}
          label={t('scan')}
          onPress={() => setParams({ camera: 'open' })}
        />
      )}
      {(cameraOn || next) && (
        <Row justify="space-evenly" gap="none" wrap>
          {next && <Button variant="link" label={t('skip')} onPress={() => onSkip(next)} />}
          {cameraOn && (
            <Button
              variant="link"
              label={t('closeCamera')}
              onPress={() => setParams({ camera: undefined })}
            />
          )}
        </Row>
      )}
    </SummaryCard>
  );
}
