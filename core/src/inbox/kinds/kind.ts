import type { Role } from '../../access/roles';
import type { RecordType } from '../../api/recordTypes';
import type { Translated } from '../../values/language';

/** The title also names the kind where it is muted, so only the body has `{details}` in it. */
export interface KindOfNotice extends Translated<readonly [title: string, body: string]> {
  /** Nobody in another role gets it. */
  for: readonly Role[];
  opens: RecordType;
  tone?: 'good' | 'warning' | 'danger';
  mailed?: true;
  neverMuted?: true;
}

export type Kinds = Record<string, KindOfNotice>;
