import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import { RoundButton } from '../../components/RoundButton';
import { confirm } from '../../feedback/confirm';
import { useTexts } from '../../i18n/useTexts';
import { useAction } from '../../services/useWrite';

export function RemoveButton({ onRemove }: { onRemove: () => Promise<unknown> }) {
  const t = useTexts('handover');
  const label = useTexts('common')('remove');
  const remove = useAction(async () => {
    const question = { title: t('remove.title'), message: t('remove.message'), confirmLabel: label };
    if (await confirm({ ...question, destructive: true })) await onRemove();
  });
  return <RoundButton icon={Trash} variant="bare" label={label} onPress={remove.run} />;
}
