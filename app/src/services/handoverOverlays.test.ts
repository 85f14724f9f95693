import { contract } from '@keyround/core/api/contract';
import { expect, test } from 'vitest';
import { withNoteLeft, withNoteRead } from './handoverOverlays';

const me = { id: 'guard', name: 'Nadia' };
const note = { client_id: 'new', at: '2027-01-12T14:00:00.000Z', site_id: 'tower', text: 'All quiet' };

test('a waiting note shows once, as the server will have it', () => {
  const data = withNoteLeft({ notes: [], happenings: [] }, note, me);
  expect(contract.getMyHandover.reply.parse(data).notes).toMatchObject([
    { id: 'new', author_name: 'Nadia', read: true },
  ]);
  expect(withNoteLeft(data, note, me)).toBe(data);
});

test('reading one note leaves the others unread', () => {
  const notes = ['a', 'b'].map((id) => ({ id, read: false }));
  expect(withNoteRead({ notes }, { id: 'b' }).notes.map(({ read }) => read)).toEqual([false, true]);
});
