import { replyInput } from '@keyround/core/requests/inputs';
import type { RequestStep } from '@keyround/core/requests/records';
import Send2 from 'iconsax-react-nativejs/dist/esm/Send2';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Timeline } from '../../../components/detail/Timeline';
import { useLeaveGuard } from '../../../components/form/leaving';
import { NoteSheet } from '../../../components/form/NoteSheet';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { TextField } from '../../../components/form/TextField';
import { useSubmitForm } from '../../../components/form/useSubmitForm';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../i18n/useFormat';
import { useTexts } from '../../../i18n/useTexts';
import { radius, space } from '../../../theme/measures';
import type { Tone } from '../../../theme/palette';
import { makeStyles } from '../../../theme/useTheme';

export type OnReply = (reply: { note: string; corrects_id?: string }) => Promise<unknown>;

type Reader = 'sender' | 'team';
type Writing = { reader: Reader; onReply: OnReply };
type Props = { steps: readonly RequestStep[]; timeZone: string; reader: Reader; onReply: OnReply | false };

const tones: Partial<Record<RequestStep['kind'], Tone>> = {
  on_hold: 'warning',
  returned: 'warning',
  rejected: 'danger',
  withdrawn: 'neutral',
  team_reply: 'neutral',
  requester_reply: 'neutral',
};

/** The timeline, with the messages in it and the box for the next one. Sender and team read the same. */
export function Conversation({ steps, timeZone, reader, onReply }: Props) {
  const t = useTexts('requests');
  const format = useFormat();
  const styles = useStyles();
  const events = steps
    .filter(({ corrects_id }) => !corrects_id)
    .map((step) => {
      const { id, kind, at, user_name } = step;
      const correction = steps.findLast(({ corrects_id }) => corrects_id === id);
      const { note } = correction ?? step;
      const isOwn = kind === (reader === 'team' ? 'team_reply' : 'requester_reply');
      return {
        title: t(isOwn && reader === 'sender' ? 'step.own_reply' : `step.${kind}`),
        meta: [format.when(at, timeZone), user_name, correction && t('reply.edited')],
        tone: tones[kind],
        extra: note ? (
          <>
            <View style={[styles.bubble, isOwn && styles.own]}>
              <Text selectable>{note}</Text>
            </View>
            {step.correctable && onReply && <EditMessage {...{ id, note, reader, onReply }} />}
          </>
        ) : null,
      };
    });
  return (
    <Card title={t('updates')}>
      <Timeline events={events} />
      {onReply && <ReplyBox reader={reader} onReply={onReply} />}
    </Card>
  );
}

function EditMessage({ id, note, reader, onReply }: Writing & Pick<RequestStep, 'id' | 'note'>) {
  const t = useTexts('requests');
  const [editing, setEditing] = useState(false);
  return (
    <Row>
      <Button
        variant="link"
        label={t('reply.edit')}
        aria-label={t('reply.edit.named', { note })}
        onPress={() => setEditing(true)}
      />
      {editing && (
        <NoteSheet
          title={t('reply.edit')}
          message={t(`reply.edit.${reader}`)}
          label={t('reply.text')}
          startWith={note}
          onSubmit={(edited) => edited !== note && onReply({ note: edited, corrects_id: id })}
          onClose={() => setEditing(false)}
        />
      )}
    </Row>
  );
}

function ReplyBox({ reader, onReply }: Writing) {
  const t = useTexts('requests');
  const form = useSubmitForm({
    schema: replyInput,
    defaults: { note: '' },
    onSubmit: onReply,
    clearOnSave: true,
  });
  useLeaveGuard(form);
  return (
    <>
      <TextField form={form} name="note" kind="multiline" label={t(`reply.${reader}`)} />
      {form.unsaved && <SubmitButton form={form} label={t('reply.send')} icon={Send2} compact />}
    </>
  );
}

const useStyles = makeStyles(({ colors, washes }) => ({
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginTop: space.tight,
    paddingVertical: space.small,
    paddingHorizontal: space.gap,
    borderRadius: radius.card,
    borderTopLeftRadius: space.tight,
    backgroundColor: washes.accent,
  },
  own: { backgroundColor: colors.field },
}));
