import { Problem } from '@keyround/core/problems/problem';
import { useEffect, type ComponentType } from 'react';
import { View } from 'react-native';
import type { Glyph } from '../components/Icon';
import { Screen } from '../components/screen/Screen';
import { NotLoaded } from '../components/states/QueryState';
import { useTexts } from '../i18n/useTexts';
import { createSignal, useSignal } from '../utils/signal';
import { whenLoaded } from '../utils/whenLoaded';
import type * as Later from './laterScreens';

type NameOf<Kind extends string> = Extract<keyof typeof Later, `${string}${Kind}`>;

const download = createSignal<{ data?: typeof Later; error?: Problem }>({});
let loading: Promise<void> | undefined;

async function attempt() {
  try {
    download.set({ data: await import('./laterScreens') });
  } catch (error) {
    download.set({ error: new Problem('unreachable') });
    throw error;
  }
}

/** A phone has them in its bundle, and a browser in its service worker after one visit. */
export const loadLaterScreens = () => void (loading ??= whenLoaded(attempt));

/** What `laterScreens.ts` exports, once it has come. */
export const useLater = (): Partial<typeof Later> => useSignal(download).data ?? {};

/** Stands in a screen's place until then. Suspense would hold the screen back for a further 300 ms. */
export function NotYetLoaded() {
  const t = useTexts('common');
  const { error } = useSignal(download);
  useEffect(() => loadLaterScreens(), []);
  return (
    <Screen title={t('loading')}>
      <NotLoaded query={{ data: undefined, error, refetch: () => attempt().catch(() => {}) }} />
    </Screen>
  );
}

export const later = (name: NameOf<'Screen'>): ComponentType =>
  function LaterScreen() {
    const Loaded = useLater()[name];
    return Loaded ? <Loaded /> : <NotYetLoaded />;
  };

/** For the menu entries that a guard doesn't have: each icon holds six styles. */
export const laterIcon = (name: NameOf<'Icon'>): Glyph =>
  function LaterIcon(props) {
    const Loaded = useLater()[name];
    return Loaded ? <Loaded {...props} /> : <View style={{ width: Number(props.size), aspectRatio: 1 }} />;
  };
