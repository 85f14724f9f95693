import type { Camera, CodePreviewProps, StillPreviewProps } from '@keyround/app/src/domain/camera';
import type { Consent } from '@keyround/app/src/domain/consent';
import { Asset } from 'expo-asset';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { Controls } from './controls';
import { Panel } from './panel/Panel';
import back from './pictures/plant-room.jpg';
import front from './pictures/selfie.jpg';
import { enlist, useSetting } from './setting';

const pictures = { front, back };
const PICTURE_SIDE_PX = 900;

function StandInStill({ ref, facing, onReady }: StillPreviewProps) {
  useImperativeHandle(
    ref,
    () => ({
      async capture() {
        const { localUri, uri } = await Asset.fromModule(pictures[facing]).downloadAsync();
        return { uri: localUri ?? uri, width: PICTURE_SIDE_PX, height: PICTURE_SIDE_PX };
      },
    }),
    [facing],
  );
  return <Picture facing={facing} onReady={() => onReady?.()} />;
}

function Picture({ facing, onReady }: { facing: keyof typeof pictures; onReady: () => void }) {
  const reportReady = useEffectEvent(onReady);
  useEffect(() => void reportReady(), [facing]);
  return <Image aria-hidden source={pictures[facing]} style={styles.picture} />;
}

/** The real camera where there is one and a drawing where there isn't, with labels to pick over the scanner. */
export function standInCamera(real: Camera, controls: Controls): Camera {
  const fallBack = () => controls.camera.set('standIn');

  async function consentBy(askReal: () => Promise<Consent>) {
    if (controls.camera.get() === 'real') {
      const consent = await askReal();
      if (consent !== 'unavailable') return consent;
      fallBack();
    }
    return controls.camera.get() === 'denied' ? 'denied' : 'granted';
  }

  function CodePreview(props: CodePreviewProps) {
    const isReal = useSetting(controls.camera) === 'real';
    const report = useEffectEvent(props.onCode);
    useEffect(() => enlist(controls.readers.qr, (text) => report(text)), []);
    return (
      <>
        {isReal ? (
          <real.CodePreview {...props} onFailure={fallBack} />
        ) : (
          <Picture facing="back" onReady={() => props.onReady?.({ hasTorch: true })} />
        )}
        <Panel controls={controls} place="scanner" />
      </>
    );
  }

  function StillPreview(props: StillPreviewProps) {
    const isReal = useSetting(controls.camera) === 'real';
    return isReal ? <real.StillPreview {...props} onFailure={fallBack} /> : <StandInStill {...props} />;
  }

  return {
    consent: () => consentBy(real.consent),
    askConsent: () => consentBy(real.askConsent),
    CodePreview,
    StillPreview,
  };
}

const styles = StyleSheet.create({
  picture: { position: 'absolute', top: 0, left: 0, width: '100%', height: '100%' },
});
