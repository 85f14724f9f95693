import type { CodePreviewProps } from '@keyround/app/src/domain/camera';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { scanVideo } from './scanVideo';
import { Viewfinder } from './Viewfinder';

const hasTorch = (track: MediaStreamTrack) =>
  Boolean((track.getCapabilities?.() as { torch?: boolean } | undefined)?.torch);

export function CodePreview({ onCode, torch = false, onReady, onFailure }: CodePreviewProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const [track, setTrack] = useState<MediaStreamTrack | null>(null);
  const reportCode = useEffectEvent(onCode);
  const reportFailure = useEffectEvent(() => onFailure?.());

  useEffect(() => {
    if (!track || !videoRef.current) return;
    return scanVideo(
      videoRef.current,
      (text) => reportCode(text),
      () => reportFailure(),
    );
  }, [track]);

  useEffect(() => {
    if (!track || !hasTorch(track)) return;
    // A hot or nearly flat phone refuses the torch, and scanning goes on without it.
    track.applyConstraints({ advanced: [{ torch } as MediaTrackConstraintSet] }).catch(() => undefined);
  }, [track, torch]);

  function onTrack(started: MediaStreamTrack) {
    setTrack(started);
    onReady?.({ hasTorch: hasTorch(started) });
  }

  return (
    <Viewfinder
      videoRef={videoRef}
      facing="back"
      idealWidthPx={1280}
      onReady={onTrack}
      onFailure={onFailure}
    />
  );
}
