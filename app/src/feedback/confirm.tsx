import { useEffect, useId } from 'react';
import { Button } from '../components/Button';
import { SheetFrame } from '../components/sheet/SheetFrame';
import { useTexts } from '../i18n/useTexts';
import { createSignal, useSignal } from '../utils/signal';

interface Question {
  title: string;
  message?: string;
  /** Names the action: "Delete site", not "OK". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

const asked = createSignal<(Question & { answer: (agreed: boolean) => void }) | null>(null);
const hosts = createSignal<string[]>([]);

/** Asks before an action. Closing the question, or asking another, counts as no. */
export function confirm(question: Question) {
  asked.get()?.answer(false);
  return new Promise<boolean>((resolve) => {
    asked.set({
      ...question,
      answer(agreed) {
        asked.set(null);
        resolve(agreed);
      },
    });
  });
}

/** iOS shows a second modal only from inside the first, so each sheet holds a host and the newest one asks. */
export function ConfirmHost() {
  const t = useTexts('common');
  const id = useId();
  const question = useSignal(asked);
  const isNewest = useSignal(hosts).at(-1) === id;
  useEffect(() => {
    hosts.set([...hosts.get(), id]);
    return () => hosts.set(hosts.get().filter((host) => host !== id));
  }, [id]);
  if (!question || !isNewest) return null;

  const { title, message, confirmLabel, cancelLabel = t('cancel'), destructive, answer } = question;
  return (
    <SheetFrame
      title={title}
      message={message}
      onClose={() => answer(false)}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'main'}
            onPress={() => answer(true)}
          />
          <Button label={cancelLabel} variant="quiet" onPress={() => answer(false)} />
        </>
      }
    />
  );
}
