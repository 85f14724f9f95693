import type { ReactNode } from 'react';
import { useTexts } from '../../i18n/useTexts';
import type { Action } from '../Button';
import { InlineLink } from '../InlineLink';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';

type NoteProps = {
  hint?: string;
  error?: string;
  /** For the control's `aria-describedby`. */
  noteId?: string;
};
type Props = NoteProps & {
  label: string;
  optional?: boolean;
  /** A link beside the label. */
  action?: Action | false;
  children: ReactNode;
};

/** The label over any control, and its error or hint under it. */
export function Field({ label, optional, action, children, ...note }: Props) {
  const t = useTexts('common');
  return (
    <Stack gap="small">
      <Row>
        <Text variant="overline" fill>
          {label}
        </Text>
        {action ? <InlineLink {...action} /> : optional && <Text variant="meta">{t('optional')}</Text>}
      </Row>
      {children}
      <FieldNote {...note} />
    </Stack>
  );
}

export function FieldNote({ hint, error, noteId }: NoteProps) {
  if (error)
    return (
      <Text key="error" id={noteId} role="alert" aria-live="polite" variant="label" color="danger">
        {error}
      </Text>
    );
  return hint ? (
    <Text id={noteId} variant="meta">
      {hint}
    </Text>
  ) : null;
}
