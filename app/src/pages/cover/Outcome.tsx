import type { GapDetail } from '@keyround/core/cover/contract';
import { Banner } from '../../components/Banner';
import { confirm } from '../../feedback/confirm';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { useSites } from '../../services/sites';
import { useAction, useWrite } from '../../services/useWrite';
import { useGapWords } from './useGapWords';

/** What has become of a gap, if anything. */
export function Outcome({ gap }: { gap: GapDetail }) {
  const t = useTexts('cover');
  const format = useFormat();
  const write = useWrite();
  const zone = useSites().zoneOf(gap.site_id);
  const isOver = useGapWords().isOver(gap);
  const removal = useAction((id: string) => write('removeRosterEntry', { id }));
  const { status, cover, arrived_at, settled_at, user_name: name } = gap;
  const settled = { name: gap.settled_by_name ?? '', when: settled_at ? format.when(settled_at, zone) : '' };

  async function release({ id, user_name }: { id: string; user_name: string }) {
    const question = { title: t('release.title', { name: user_name }), message: t('release.message') };
    if (await confirm({ ...question, confirmLabel: t('release'), destructive: true })) removal.run(id);
  }

  if (status === 'open') return isOver && <Banner message={t('over.message')} />;
  if (status === 'dismissed') return <Banner tone="neutral" message={t('dismissedBy', settled)} />;
  const isSpare = status === 'withdrawn' && !isOver;
  return (
    <>
      {status === 'withdrawn' && (
        <Banner
          tone="good"
          message={
            arrived_at ? t('arrived', { name, time: format.time(arrived_at, zone) }) : t('expected', { name })
          }
        />
      )}
      {cover && (
        <Banner
          tone={isSpare ? 'warning' : 'good'}
          title={t('covers', { name: cover.user_name, time: format.time(cover.starts_at, zone) })}
          message={isSpare ? t('spare.message') : t('arrangedBy', settled)}
          action={!isOver && { label: t('release'), busy: removal.busy, onPress: () => void release(cover) }}
        />
      )}
    </>
  );
}
