import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { explainFailure } from '../api/failure';
import { currentLanguage } from '../i18n/i18n';
import type { Tone } from '../theme/palette';

const BRIEF_MS = 3000;
const LONG_MS = 6000;

function show(tone: Tone, message: string) {
  Toast.show({
    type: 'note',
    text1: message,
    props: { tone },
    visibilityTime: tone === 'good' ? BRIEF_MS : LONG_MS,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export const toast = {
  success: (message: string) => show('good', message),
  info: (message: string) => show('accent', message),
  warning: (message: string) => show('warning', message),
  /** Takes whatever a call threw. */
  failure: (error: unknown) => show('danger', explainFailure(error, currentLanguage()).message),
};
