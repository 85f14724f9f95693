import type { Camera } from '@keyround/app/src/domain/camera';
import type { Consent } from '@keyround/app/src/domain/consent';
import { afterFirstScreen } from '@keyround/app/src/utils/afterFirstScreen';
import { permissionState } from '../permissionState';
import { CodePreview } from './CodePreview';
import { preloadDecoder } from './decoder';
import { StillPreview } from './StillPreview';
import { closeStream } from './Viewfinder';

async function hasCamera() {
  // A page served over plain HTTP has no `mediaDevices`.
  const devices = (await navigator.mediaDevices?.enumerateDevices()) ?? [];
  return devices.some(({ kind }) => kind === 'videoinput');
}

export function createCamera(): Camera {
  void afterFirstScreen.then(preloadDecoder);
  // Safari and Firefox go on saying "prompt" after an answer that holds for this visit only.
  let answer: Consent = 'unasked';

  async function consent() {
    if (!(await hasCamera())) return 'unavailable';
    const state = await permissionState('camera');
    return state === 'granted' || state === 'denied' ? state : answer;
  }

  async function askConsent() {
    const known = await consent();
    if (known === 'granted' || known === 'unavailable') return known;
    try {
      closeStream(await navigator.mediaDevices.getUserMedia({ video: true }));
      answer = 'granted';
    } catch (error) {
      answer = error instanceof DOMException && error.name === 'NotAllowedError' ? 'denied' : 'unavailable';
    }
    return answer;
  }

  return { consent, askConsent, CodePreview, StillPreview };
}
