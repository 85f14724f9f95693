import { useState } from 'react';
import type { QueuedName } from '../../outbox/offlineFeatures';
import { useSendPhoto, type AddPhotoName, type NewPhoto } from '../../services/photos';
import { useSession } from '../../session/useSession';

/** The photos of a form that has not been saved. It needs no session, so a visitor's form can use it. */
export function usePickedPhotos() {
  const [photos, setPhotos] = useState<(NewPhoto & { saved?: boolean })[]>([]);
  return {
    photos,
    unsaved: photos.some(({ saved }) => !saved),
    add: (photo: NewPhoto) => setPhotos((all) => [...all, photo]),
    remove: (id: string) => setPhotos((all) => all.filter((photo) => photo.id !== id)),
    clear: () => setPhotos([]),
    /** Saves each in order. After a failure, calling it again carries on with those that are left. */
    async saveEach(save: (photo: NewPhoto) => Promise<unknown>) {
      for (const photo of photos.filter(({ saved }) => !saved)) {
        await save(photo);
        setPhotos((all) => all.map((each) => (each.id === photo.id ? { ...each, saved: true } : each)));
      }
    },
  };
}

export type PickedPhotos = ReturnType<typeof usePickedPhotos>;

/** A member's form: once its record is saved or queued, the photos follow it the same way. */
export function usePhotoDraft() {
  const picked = usePickedPhotos();
  const sendPhoto = useSendPhoto();
  const { outbox } = useSession();
  return {
    ...picked,
    send: (endpoint: AddPhotoName, ownerId: string) =>
      picked.saveEach((photo) => sendPhoto(endpoint, ownerId, photo)),
    queue: (endpoint: AddPhotoName & QueuedName, ownerId: string) =>
      picked.saveEach((photo) => outbox.add(endpoint, { id: ownerId, client_id: photo.id }, photo.uri)),
  };
}
