import type { Contract, EndpointName } from '@keyround/core/api/contract';
import { useQuery } from '@tanstack/react-query';
import { useDevice } from '../domain/device';
import { useSession } from '../session/useSession';
import { useWrite } from './useWrite';

export type AddPhotoName = {
  [Name in EndpointName]: Contract[Name]['path'] extends `${string}/{id}/photos` ? Name : never;
}[EndpointName];

/** Just taken or picked. Its id is its `client_id`, so sending it twice stores it once. */
export interface NewPhoto {
  id: string;
  uri: string;
}

/** A photo is in hand (`uri`), on the server (`url`), or else in the outbox under its id. */
export interface PhotoSource {
  id: string;
  uri?: string;
  url?: string;
}

/** An address that `Image` can show, for a photo on the server or in the outbox. */
export function useStoredPicture({ id, url }: PhotoSource) {
  const { api } = useSession();
  const { photos } = useDevice();
  return useQuery({
    queryKey: ['picture', url ?? id],
    queryFn: ({ signal }) => (url ? api.picture(url, { signal }) : photos.uriOf(id)),
    staleTime: Infinity,
    persister: undefined,
  });
}

/** Adds a photo to a record now, which needs a connection. */
export function useSendPhoto() {
  const write = useWrite();
  const { photos } = useDevice();
  return async (endpoint: AddPhotoName, ownerId: string, photo: NewPhoto) =>
    write(endpoint, { id: ownerId, client_id: photo.id }, { file: await photos.asPart(photo.uri) });
}
