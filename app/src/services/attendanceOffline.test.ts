import { expect, test, vi } from 'vitest';
import { nextToSend } from '../outbox/sendingOrder';
import { attendanceOffline } from './attendanceOffline';

vi.mock('../routes/navigate', () => ({}));

const kindOf = (endpoint) => attendanceOffline.writes.find((kind) => kind.endpoint === endpoint);

test('a later check-in or claim stays behind a slow selfie, though it names nothing of it', () => {
  const items = [
    { id: 'first', endpoint: 'recordAttendance', input: {}, hasPhoto: true },
    { id: 'claim', endpoint: 'claimTime', input: {} },
    { id: 'second', endpoint: 'recordAttendance', input: {} },
    { id: 'note', endpoint: 'leaveHandoverNote', input: {} },
  ];
  expect(nextToSend(items, 'record', kindOf, false)).toBeUndefined();
  expect(nextToSend(items, 'record', kindOf, true).id).toBe('note');
});
