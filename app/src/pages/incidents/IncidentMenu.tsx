import type { Incident } from '@keyround/core/incidents/contract';
import type { IncidentStatus } from '@keyround/core/incidents/rules';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import Eye from 'iconsax-react-nativejs/dist/esm/Eye';
import Printer from 'iconsax-react-nativejs/dist/esm/Printer';
import Refresh from 'iconsax-react-nativejs/dist/esm/Refresh';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import { useState } from 'react';
import { Menu, MenuItem } from '../../components/detail/Menu';
import { NoteSheet } from '../../components/form/NoteSheet';
import { useTexts } from '../../i18n/useTexts';
import { useAction, useWrite } from '../../services/useWrite';
import { useIncidentPdf } from './useIncidentPdf';

type Props = { incident: Incident; manages: boolean };

const statusIcons = { open: Refresh, in_review: Eye, closed: TickCircle };
const nextStatuses = { open: ['in_review', 'closed'], in_review: ['closed'], closed: ['open'] } as const;

export function IncidentMenu({ incident, manages }: Props) {
  const t = useTexts('incidents');
  const common = useTexts('common');
  const write = useWrite();
  const pdf = useAction(useIncidentPdf());
  const [step, setStep] = useState<IncidentStatus | 'note' | null>(null);

  return (
    <>
      <Menu>
        {manages && <MenuItem icon={Edit2} label={t('do.note')} onPress={() => setStep('note')} />}
        {manages &&
          nextStatuses[incident.status].map((status) => (
            <MenuItem
              key={status}
              icon={statusIcons[status]}
              label={t(`do.${status}`)}
              onPress={() => setStep(status)}
            />
          ))}
        <MenuItem
          icon={Printer}
          label={t('pdf')}
          tone="accent"
          disabled={pdf.busy}
          onPress={() => pdf.run(incident)}
        />
      </Menu>
      {step && (
        <NoteSheet
          title={t(`do.${step}`)}
          message={t('notesArePrivate')}
          label={common('note')}
          optional={step !== 'note'}
          submitLabel={step === 'note' ? undefined : t(`do.${step}`)}
          onSubmit={(note) =>
            write('reviewIncident', { id: incident.id, note, status: step === 'note' ? undefined : step })
          }
          onClose={() => setStep(null)}
        />
      )}
    </>
  );
}
