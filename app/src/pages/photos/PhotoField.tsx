import { MAX_PHOTOS } from '@keyround/core/photos/limits';
import { Field } from '../../components/form/Field';
import { useTexts } from '../../i18n/useTexts';
import { PhotoTiles } from './PhotoTiles';
import type { PickedPhotos } from './usePhotoDraft';

type Props = { draft: PickedPhotos; label?: string; limit?: number };

export function PhotoField({ draft, label, limit = MAX_PHOTOS }: Props) {
  const t = useTexts('photos');
  const photos = draft.photos.map((photo) => ({
    ...photo,
    onRemove: photo.saved ? undefined : () => draft.remove(photo.id),
  }));
  return (
    <Field
      label={label ?? t(limit === 1 ? 'photo' : 'photos')}
      hint={limit > 1 ? t('limit', { limit }) : undefined}
      optional
    >
      <PhotoTiles photos={photos} limit={limit} onAdd={draft.add} crosses />
    </Field>
  );
}
