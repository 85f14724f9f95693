import { Camera as CameraPermissions, CameraView, type BarcodeSettings } from 'expo-camera';
import { File } from 'expo-file-system';
import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Camera, CodePreviewProps, StillPreviewProps } from '../../domain/camera';
import { trackSightings } from '../common/sightings';
import { consentOf } from './consent';
import { toPhoto } from './photos';

const scannerSettings: BarcodeSettings = {
  barcodeTypes: [
    'qr',
    'datamatrix',
    'aztec',
    'pdf417',
    'code128',
    'code39',
    'code93',
    'ean13',
    'ean8',
    'upc_a',
  ],
};

function CodePreview({ onCode, torch = false, onReady, onFailure }: CodePreviewProps) {
  const [isNew] = useState(trackSightings);
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={torch}
      barcodeScannerSettings={scannerSettings}
      onBarcodeScanned={({ raw, data }) => {
        // On Android `data` is a version tidied for display, which other devices would not match.
        const text = raw || data;
        if (text && isNew(text)) onCode(text);
      }}
      // expo-camera cannot tell, and ignores the switch where there is no torch.
      onCameraReady={() => onReady?.({ hasTorch: true })}
      onMountError={() => onFailure?.()}
    />
  );
}

function StillPreview({ ref, facing, onReady, onFailure }: StillPreviewProps) {
  const view = useRef<CameraView>(null);

  useImperativeHandle(
    ref,
    () => ({
      async capture() {
        const original = await view.current?.takePictureAsync({ shutterSound: false });
        if (!original) throw new Error('The camera is not ready.');
        const photo = await toPhoto(original.uri);
        new File(original.uri).delete();
        return photo;
      },
    }),
    [],
  );

  return (
    <CameraView
      ref={view}
      style={StyleSheet.absoluteFill}
      facing={facing}
      onCameraReady={onReady}
      onMountError={() => onFailure?.()}
    />
  );
}

export const camera: Camera = {
  consent: () => CameraPermissions.getCameraPermissionsAsync().then(consentOf),
  askConsent: () => CameraPermissions.requestCameraPermissionsAsync().then(consentOf),
  CodePreview,
  StillPreview,
};
