import type { Feature } from '../platform/feature';
import { resolveTag } from './resolveTag';

export const tags: Feature = {
  routes: { resolveTag },
  constraints: { labels_one_owner: 'tag_in_use' },
};
