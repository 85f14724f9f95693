import { useEffect, useState } from 'react';
import { Modal, type ModalProps } from 'react-native';
import { createSignal, useSignal } from '../../utils/signal';

let opened = 0;
const openPlaces = createSignal<number[]>([]);

/** In a browser, a modal that lies under another would still tell screen readers that it is the only thing to read. */
export function StackedModal(props: ModalProps) {
  const [place] = useState(() => ++opened);
  useEffect(() => {
    openPlaces.set([...openPlaces.get(), place]);
    return () => openPlaces.set(openPlaces.get().filter((other) => other !== place));
  }, [place]);
  const isCovered = useSignal(openPlaces).some((other) => other > place);
  return <Modal statusBarTranslucent navigationBarTranslucent aria-hidden={isCovered} {...props} />;
}
