import type { Photo } from '@keyround/core/photos/contract';
import { MAX_PHOTOS } from '@keyround/core/photos/limits';
import { confirm } from '../../feedback/confirm';
import { useTexts } from '../../i18n/useTexts';
import { useOutboxItems } from '../../outbox/useOutbox';
import type { NewPhoto } from '../../services/photos';
import { useAction } from '../../services/useWrite';
import { PhotoTiles } from './PhotoTiles';

type Props = {
  photos: readonly Photo[];
  /** The record, whose photos that are still in the outbox are shown too. */
  ownerId?: string;
  limit?: number;
  /** Sends (`useSendPhoto`) or queues one more. */
  onAdd?: ((photo: NewPhoto) => Promise<unknown>) | false;
  onRemove?: ((photoId: string) => Promise<unknown>) | false;
};

/** A record's photos, with a full-screen viewer. It draws nothing if there is none to show or add. */
export function PhotoGrid({ photos, ownerId, limit = MAX_PHOTOS, onAdd, onRemove }: Props) {
  const t = useTexts('photos');
  const remove = useAction(async (photoId: string) => {
    const question = { title: t('remove.title'), message: t('remove.message'), confirmLabel: t('remove') };
    if (onRemove && (await confirm({ ...question, destructive: true }))) await onRemove(photoId);
  });
  const stored = photos.map((photo) => ({
    ...photo,
    onRemove: onRemove ? () => remove.run(photo.id) : undefined,
  }));
  // A selfie travels inside its record, and any other photo names its record.
  const waiting = useOutboxItems()
    .filter(({ id, input, hasPhoto }) => hasPhoto && (input.id ?? id) === ownerId)
    .filter(({ id }) => !photos.some((photo) => photo.id === id))
    .map(({ id, refusal }) => ({
      id,
      pill: refusal
        ? ({ label: t('refused'), tone: 'danger' } as const)
        : ({ label: t('waiting'), tone: 'warning' } as const),
    }));

  if (stored.length + waiting.length === 0 && !onAdd) return null;
  return <PhotoTiles photos={[...stored, ...waiting]} limit={limit} onAdd={onAdd || undefined} />;
}
