import UserTick from 'iconsax-react-nativejs/dist/esm/UserTick';
import { Button } from '../../components/Button';
import { confirm } from '../../feedback/confirm';
import { useTexts } from '../../i18n/useTexts';
import { useKept } from '../../outbox/useOutbox';
import { go } from '../../routes/navigate';
import { useSites } from '../../services/sites';
import { useAction, useWrite } from '../../services/useWrite';

export function EvacuateButton({ siteId, variant }: { siteId: string; variant?: 'quiet' }) {
  const t = useTexts('rollCall');
  const write = useWrite();
  const site = useSites().nameOf(siteId);
  const underWay = useKept('getMyEvacuations').data?.evacuations.find((each) => each.site_id === siteId);
  const start = useAction(async () => {
    const { id } = await write('startEvacuation', { site_id: siteId });
    go('Evacuation', { id });
  });
  async function startOrJoin() {
    if (underWay) return go('Evacuation', { id: underWay.id });
    const question = { title: t('start.title', { site }), message: t('start.message') };
    if (await confirm({ ...question, confirmLabel: t('start.confirm') })) start.run();
  }
  return (
    <Button
      label={t(underWay ? 'join' : 'start')}
      icon={UserTick}
      variant={underWay ? 'danger' : variant}
      busy={start.busy}
      onPress={() => void startOrJoin()}
    />
  );
}
