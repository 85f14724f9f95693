import { useEffect } from 'react';
import { useTexts } from '../../i18n/useTexts';
import { useUnsent } from '../../outbox/useOutbox';
import { useSites } from '../../services/sites';
import { useMe, useSession } from '../../session/useSession';
import { Happenings } from './Happenings';
import { LeaveNote } from './LeaveNote';
import { NotesToRead } from './NoteCard';
import { useHandover } from './useHandover';

type Props = { made: { id: string; type: 'in' | 'out'; siteId: string } };

/** Follows a check-in or check-out that is already stored, and so can never hold one up. */
export function AtTheGate({ made: { id, type, siteId } }: Props) {
  const t = useTexts('handover');
  const me = useMe();
  const { cache } = useSession();
  const { standing, handedOver, happenings } = useHandover(siteId);
  const hasLeft = useSites().byId(siteId)?.left_at;
  const isConfirmed = !useUnsent(id);
  // The record has moved the time that "since your last shift" stands for.
  useEffect(() => {
    if (isConfirmed) void cache.refresh(['site_note']);
  }, [cache, isConfirmed]);

  if (hasLeft) return null;
  const own = handedOver.filter(({ author_id }) => author_id === me.id);
  return type === 'out' ? (
    <>
      <LeaveNote siteId={siteId} />
      <NotesToRead title={t('handedOver')} notes={own} />
    </>
  ) : (
    <>
      <NotesToRead title={t('lastShift')} notes={handedOver.filter((note) => !own.includes(note))} />
      <NotesToRead title={t('standing')} notes={standing.filter(({ read }) => !read)} />
      <Happenings happenings={happenings} />
    </>
  );
}
