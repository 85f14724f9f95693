import type { MyHandover } from '@keyround/core/handover/contract';
import type { Me } from '@keyround/core/users/contract';
import type { Stamped } from '../outbox/queuedWrite';

export function withNoteLeft(data: MyHandover, input: Stamped<'leaveHandoverNote'>, me: Me): MyHandover {
  const { client_id: id, site_id, text, at } = input;
  if (data.notes.some((note) => note.id === id)) return data;
  const author = { author_id: me.id, author_name: me.name, read: true };
  return { ...data, notes: [{ id, site_id, kind: 'handover', text, at, ...author }, ...data.notes] };
}

export const withNoteRead = (data: MyHandover, { id }: Stamped<'confirmNoteRead'>): MyHandover => ({
  ...data,
  notes: data.notes.map((note) => (note.id === id ? { ...note, read: true } : note)),
});
