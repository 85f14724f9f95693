import { createContext, useContext, useEffect, useId, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { createSignal, useSignal } from '../../utils/signal';

/** What no modal may hide: a control that is repeated inside each one, and a cover that lies over everything. */
type Foremost = { control: ReactNode; cover: ReactNode };

const ForemostContext = createContext<Foremost | null>(null);
const openModals = createSignal<string[]>([]);

export function ForemostProvider({ children, ...foremost }: Foremost & { children: ReactNode }) {
  return (
    <ForemostContext value={foremost}>
      {children}
      <CoverIfNewest />
    </ForemostContext>
  );
}

/** The outermost child of every `Modal`. On a phone nothing outside a modal can be drawn over it. */
export function ModalRoot({ children }: { children: ReactNode }) {
  const id = useId();
  const isCoverable = useContext(ForemostContext) !== null;
  useEffect(() => {
    if (!isCoverable) return;
    openModals.set([...openModals.get(), id]);
    return () => openModals.set(openModals.get().filter((other) => other !== id));
  }, [id, isCoverable]);
  return (
    // On Android a modal is a window of its own, which the app's gesture root doesn't reach.
    <GestureHandlerRootView>
      {children}
      <CoverIfNewest modalId={id} />
    </GestureHandlerRootView>
  );
}

export const ForemostControl = () => useContext(ForemostContext)?.control;

function CoverIfNewest({ modalId }: { modalId?: string }) {
  const cover = useContext(ForemostContext)?.cover;
  if (useSignal(openModals).at(-1) !== modalId) return null;
  // A sheet that the cover itself opens lies over it.
  return <ForemostContext value={null}>{cover}</ForemostContext>;
}
