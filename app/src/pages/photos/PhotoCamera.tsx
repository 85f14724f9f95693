import { useRef, useState } from 'react';
import { View } from 'react-native';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import type { Shutter } from '../../domain/camera';
import { useDevice } from '../../domain/device';
import type { Photo } from '../../domain/photo';
import { useTexts } from '../../i18n/useTexts';
import { radius, space } from '../../theme/measures';
import { makeStyles } from '../../theme/useTheme';
import { CameraGate } from './CameraGate';
import { Darkroom } from './Darkroom';

type Props = {
  facing?: 'front' | 'back';
  title?: string;
  onPhoto: (photo: Photo) => void;
  onClose: () => void;
};

export function PhotoCamera({ facing = 'back', title, onPhoto, onClose }: Props) {
  const t = useTexts('photos');
  const styles = useStyles();
  const { camera, vibrate } = useDevice();
  const shutter = useRef<Shutter>(null);
  const [state, setState] = useState<'waiting' | 'ready' | 'misfired'>('waiting');

  function take() {
    if (!shutter.current) return;
    setState('waiting');
    vibrate('tick');
    shutter.current.capture().then(onPhoto, () => setState('misfired'));
  }

  return (
    <Darkroom
      title={title ?? t('camera')}
      onClose={onClose}
      controls={
        <View style={styles.controls}>
          {state === 'misfired' && (
            <Text role="alert" variant="label" color="danger">
              {t('misfired')}
            </Text>
          )}
          <Tappable aria-label={t('take')} disabled={state === 'waiting'} onPress={take} style={styles.ring}>
            <View style={styles.release} />
          </Tappable>
        </View>
      }
    >
      <CameraGate>
        {(onFailure) => (
          <camera.StillPreview
            ref={shutter}
            facing={facing}
            onReady={() => setState('ready')}
            onFailure={onFailure}
          />
        )}
      </CameraGate>
    </Darkroom>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  controls: { alignItems: 'center', gap: space.gap },
  ring: {
    width: 76,
    height: 76,
    padding: space.tight,
    borderWidth: 4,
    borderRadius: radius.round,
    borderColor: colors.paper,
  },
  release: { flex: 1, borderRadius: radius.round, backgroundColor: colors.paper },
}));
