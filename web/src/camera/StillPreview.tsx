import type { StillPreviewProps } from '@keyround/app/src/domain/camera';
import { useImperativeHandle, useRef } from 'react';
import { toPhoto } from '../photos';
import { Viewfinder } from './Viewfinder';

export function StillPreview({ ref, facing, onReady, onFailure }: StillPreviewProps) {
  const videoRef = useRef<HTMLVideoElement>(null);

  useImperativeHandle(
    ref,
    () => ({
      async capture() {
        const video = videoRef.current;
        if (!video?.videoWidth) throw new Error('The camera is not ready.');
        return toPhoto(video, { width: video.videoWidth, height: video.videoHeight });
      },
    }),
    [],
  );

  return (
    <Viewfinder
      videoRef={videoRef}
      facing={facing}
      idealWidthPx={1920}
      onReady={() => onReady?.()}
      onFailure={onFailure}
    />
  );
}
