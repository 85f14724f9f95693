import type { Scan } from '@keyround/core/tags/labelValue';
import { useIsFocused } from '@react-navigation/native';
import Flash from 'iconsax-react-nativejs/dist/esm/Flash';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Stack } from '../../components/Stack';
import { Tappable } from '../../components/Tappable';
import { useDevice } from '../../domain/device';
import { useNfcTags } from '../../hooks/useNfcTags';
import { useTexts } from '../../i18n/useTexts';
import { AlwaysDark } from '../../theme/AlwaysDark';
import { height, radius, space } from '../../theme/measures';
import { palettes, type Tone } from '../../theme/palette';
import { CameraGate } from '../photos/CameraGate';
import { NfcNotice } from './NfcNotice';
import { ScanWindow } from './ScanWindow';

type Props = {
  onScan: (scan: Scan) => void;
  /** Colours the brackets, for the last scan's verdict. */
  tone?: Tone;
  heightPt?: number;
  /** The verdict, under the picture. */
  children?: ReactNode;
};

/** Reads QR codes, barcodes and NFC tags for as long as it is mounted on the screen in front. */
export function ScannerView({ onScan, tone = 'accent', heightPt = 300, children }: Props) {
  const t = useTexts('tags');
  const { camera } = useDevice();
  const inFront = useIsFocused();
  const [hasTorch, setHasTorch] = useState(false);
  const [torch, setTorch] = useState(false);
  const reader = useNfcTags({
    prompt: t('nfc.prompt'),
    enabled: inFront,
    onTag: (value) => onScan({ method: 'nfc', value }),
  });

  const preview = (onFailure: () => void) => (
    <>
      <camera.CodePreview
        torch={torch}
        onCode={(value) => onScan({ method: 'qr', value })}
        onReady={(started) => setHasTorch(started.hasTorch)}
        onFailure={onFailure}
      />
      <ScanWindow tone={tone} />
      {hasTorch && (
        <Tappable
          role="switch"
          aria-label={t('torch')}
          aria-checked={torch}
          onPress={() => setTorch(!torch)}
          style={[styles.torch, torch && styles.lit]}
        >
          <Icon icon={Flash} color={torch ? 'onAccent' : 'onMain'} size={24} filled={torch} />
        </Tappable>
      )}
    </>
  );

  return (
    <Stack>
      <View style={[styles.view, { minHeight: heightPt }]}>
        <AlwaysDark>{inFront && <CameraGate>{preview}</CameraGate>}</AlwaysDark>
      </View>
      {children}
      <NfcNotice reader={reader} otherwise={t('nfc.qrWorks')} align="center" />
    </Stack>
  );
}

const { colors } = palettes.dark;
const styles = StyleSheet.create({
  view: {
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.tile,
    backgroundColor: colors.card,
  },
  torch: {
    position: 'absolute',
    right: space.small,
    bottom: space.small,
    width: height.action,
    height: height.action,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.onMainWash,
  },
  lit: { backgroundColor: colors.accent },
});
