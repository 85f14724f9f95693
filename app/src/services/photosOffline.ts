import { textsOf } from '../i18n/i18n';
import { queuedWrite } from '../outbox/queuedWrite';
import type { AddPhotoName } from './photos';

/** A photo waits for the record that it names, in a lane where it holds up no other. */
export const queuedPhoto = <Name extends AddPhotoName>(endpoint: Name) =>
  queuedWrite({ endpoint, lane: 'photo', describe: () => textsOf('photos')('photo') });
