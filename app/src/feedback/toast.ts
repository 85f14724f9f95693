import { AccessibilityInfo, Keyboard } from 'react-native';
import Toast, { type ToastShowParams } from 'react-native-toast-message';
import { explainFailure } from '../api/failure';
import { currentLanguage } from '../i18n/i18n';
import type { Tone } from '../theme/palette';

const BRIEF_MS = 3000;
const LONG_MS = 6000;

let current: ToastShowParams | null = null;
let endsAtMs = 0;

/** Shows it in the newest `ToastHost`, for the time that it has left. */
export function showCurrentToast() {
  const visibilityTime = endsAtMs - performance.now();
  if (current && visibilityTime > 0)
    Toast.show({ ...current, visibilityTime, ...(Keyboard.isVisible() && { position: 'top' }) });
}

function show(tone: Tone, message: string) {
  const note: ToastShowParams = {
    type: 'note',
    text1: message,
    props: { tone },
    onHide() {
      if (current === note) current = null;
    },
  };
  current = note;
  endsAtMs = performance.now() + (tone === 'good' ? BRIEF_MS : LONG_MS);
  showCurrentToast();
  AccessibilityInfo.announceForAccessibility(message);
}

export const toast = {
  success: (message: string) => show('good', message),
  info: (message: string) => show('accent', message),
  warning: (message: string) => show('warning', message),
  /** Takes whatever a call threw. */
  failure: (error: unknown) => show('danger', explainFailure(error, currentLanguage()).message),
};
