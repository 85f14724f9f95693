import { useKept } from '../../outbox/useOutbox';

/** One site's notes and news, from what is kept on the device. */
export function useHandover(siteId: string | undefined) {
  const query = useKept('getMyHandover');
  const notes = query.data?.notes.filter((note) => note.site_id === siteId) ?? [];
  return {
    query,
    standing: notes.filter(({ kind }) => kind === 'standing'),
    handedOver: notes.filter(({ kind }) => kind === 'handover'),
    unread: notes.filter(({ read }) => !read),
    happenings: query.data?.happenings.filter((happening) => happening.site_id === siteId) ?? [],
  };
}
