import type { ShiftTemplate, WeekRow } from '@keyround/core/roster/records';
import { plusDays, type CalendarDate } from '@keyround/core/values/time';
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import Copy from 'iconsax-react-nativejs/dist/esm/Copy';
import Sun1 from 'iconsax-react-nativejs/dist/esm/Sun1';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Field } from '../../components/form/Field';
import type { Glyph } from '../../components/Icon';
import { rangeInWords } from '../../components/period/periods';
import { RoundButton } from '../../components/RoundButton';
import { Sheet } from '../../components/sheet/Sheet';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Well } from '../../components/Well';
import { confirm } from '../../feedback/confirm';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { useSites } from '../../services/sites';
import { useAction, useWrite } from '../../services/useWrite';
import type { Tone } from '../../theme/palette';
import { joinMeta, type Meta } from '../../utils/joinMeta';
import { LeaveSheet, useRemoveLeave } from './LeaveSheet';
import { templateHours } from './templateOption';
import { useAddShifts } from './useAddShifts';

type Props = {
  siteId: string;
  templates: ShiftTemplate[];
  person: WeekRow;
  date: CalendarDate;
  onClose: () => void;
};

/** One cell of the grid: a person's shifts and leave on a date. */
export function DaySheet({ siteId, templates, person, date, onClose }: Props) {
  const t = useTexts('roster');
  const common = useTexts('common');
  const format = useFormat();
  const zone = useSites().zoneOf(siteId);
  const write = useWrite();
  const addShifts = useAddShifts(siteId);
  const removeLeave = useRemoveLeave();
  const [isRecordingLeave, setRecordingLeave] = useState(false);
  const entries = person.entries.filter((entry) => entry.date === date);
  const leave = person.leaves.find(({ from, to }) => from <= date && date <= to);
  const offered = templates.filter(({ id }) => !entries.some((entry) => entry.template_id === id));

  const assign = useAction(async ({ template_id, on }: { template_id: string; on: CalendarDate }) => {
    if (await addShifts('assignShifts', { template_id, user_ids: [person.id], dates: [on] })) onClose();
  });
  const remove = useAction(async ({ id, name }: { id: string; name: string }) => {
    const question = {
      title: t('remove.title', { name: person.name }),
      message: joinMeta([name, format.date(date, 'long')]),
    };
    if (!(await confirm({ ...question, confirmLabel: common('remove'), destructive: true }))) return;
    await write('removeRosterEntry', { id });
    onClose();
  });

  if (isRecordingLeave) return <LeaveSheet userId={person.id} date={date} onClose={onClose} />;
  return (
    <Sheet title={person.name} message={format.date(date, 'long')} onClose={onClose}>
      {leave && (
        <Line
          icon={Sun1}
          tone="good"
          title={t(`leave.${leave.kind}`)}
          meta={[rangeInWords(format, leave), leave.note]}
        >
          <RoundButton
            icon={Trash}
            variant="bare"
            label={t('leave.remove')}
            onPress={() => removeLeave.run(leave)}
          />
        </Line>
      )}
      {entries.map((entry) => (
        <Line
          key={entry.id}
          icon={Clock}
          tone={entry.overlaps ? 'danger' : 'accent'}
          title={entry.name}
          meta={[
            `${format.time(entry.starts_at, zone)}–${format.time(entry.ends_at, zone)}`,
            entry.overlaps && t('overlaps'),
          ]}
        >
          <RoundButton
            icon={Copy}
            variant="bare"
            label={t('copy.one', { shift: entry.name })}
            onPress={() => assign.run({ template_id: entry.template_id, on: plusDays(date, 7) })}
          />
          <RoundButton
            icon={Trash}
            variant="bare"
            label={t('remove.one', { shift: entry.name })}
            onPress={() => remove.run(entry)}
          />
        </Line>
      ))}
      {person.available && (
        <Field label={common('add')}>
          {offered.map((template) => (
            <Button
              key={template.id}
              icon={Add}
              label={joinMeta([template.name, templateHours(template)])}
              variant="quiet"
              compact
              disabled={assign.busy}
              onPress={() => assign.run({ template_id: template.id, on: date })}
            />
          ))}
          {!leave && (
            <Button
              icon={Sun1}
              label={t('leave.record')}
              variant="quiet"
              compact
              onPress={() => setRecordingLeave(true)}
            />
          )}
        </Field>
      )}
    </Sheet>
  );
}

type LineProps = { icon: Glyph; tone: Tone; title: string; meta: Meta; children: ReactNode };

function Line({ icon, tone, title, meta, children }: LineProps) {
  return (
    <Row>
      <Well icon={icon} tone={tone} />
      <Stack gap="none" fill>
        <Text variant="row">{title}</Text>
        <Text variant="meta">{joinMeta(meta)}</Text>
      </Stack>
      <Row gap="none">{children}</Row>
    </Row>
  );
}
