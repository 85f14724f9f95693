import { useEffect, useEffectEvent, type RefObject } from 'react';

interface Props {
  videoRef: RefObject<HTMLVideoElement | null>;
  facing: 'front' | 'back';
  idealWidthPx: number;
  onReady: (track: MediaStreamTrack) => void;
  onFailure?: () => void;
}

export const closeStream = (stream: MediaStream) => stream.getTracks().forEach((track) => track.stop());

/** The live picture. It holds the camera for as long as it is mounted. */
export function Viewfinder({ videoRef, facing, idealWidthPx, onReady, onFailure }: Props) {
  const reportReady = useEffectEvent(onReady);
  const reportFailure = useEffectEvent(() => onFailure?.());

  useEffect(() => {
    const mounted = new AbortController();
    const { signal } = mounted;

    async function start(video: HTMLVideoElement | null) {
      const stream = await navigator.mediaDevices.getUserMedia({
        video: { facingMode: facing === 'front' ? 'user' : 'environment', width: idealWidthPx },
      });
      const [track] = stream.getVideoTracks();
      if (signal.aborted || !video || !track) return closeStream(stream);
      signal.addEventListener('abort', () => closeStream(stream));
      track.addEventListener('ended', () => reportFailure(), { signal });
      video.srcObject = stream;
      await video.play();
      if (!signal.aborted) reportReady(track);
    }

    start(videoRef.current).catch(() => signal.aborted || reportFailure());
    return () => mounted.abort();
  }, [videoRef, facing, idealWidthPx]);

  return (
    <video ref={videoRef} muted playsInline aria-hidden style={facing === 'front' ? mirrored : filling} />
  );
}

const filling = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  objectFit: 'cover',
} as const;
const mirrored = { ...filling, transform: 'scaleX(-1)' };
