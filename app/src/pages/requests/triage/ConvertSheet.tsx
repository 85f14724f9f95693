import { suggestedPriority, type ListedRequest } from '@keyround/core/requests/records';
import ClipboardText from 'iconsax-react-nativejs/dist/esm/ClipboardText';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { useTexts } from '../../../i18n/useTexts';
import { useWrite } from '../../../services/useWrite';
import { NewOrderSheet } from './NewOrderSheet';

export function ConvertSheet({ request, onClose }: { request: ListedRequest; onClose: () => void }) {
  const write = useWrite();
  return (
    <NewOrderSheet
      source={request}
      priority={suggestedPriority(request)}
      create={async (choices) =>
        (await write('convertRequest', { ...choices, id: request.id })).work_order?.number
      }
      onClose={onClose}
    />
  );
}

export function ConvertButton({ request }: { request: ListedRequest }) {
  const t = useTexts('requests');
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button label={t('convert')} icon={ClipboardText} onPress={() => setOpen(true)} />
      {open && <ConvertSheet request={request} onClose={() => setOpen(false)} />}
    </>
  );
}
