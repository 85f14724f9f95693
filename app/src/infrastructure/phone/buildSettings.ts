import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Written by app.config.ts. */
const extra = Constants.expoConfig?.extra as
  { serverUrl?: string; hasMapsKey?: Record<string, boolean> } | undefined;

export const buildSettings = {
  serverUrl: extra?.serverUrl ?? null,
  hasMapsKey: extra?.hasMapsKey?.[Platform.OS] ?? false,
};
