import { useKept } from '../outbox/useOutbox';

/** Where the person is checked in now, counting what is still only on this device. */
export const useOpenStay = () => useKept('getMyAttendance').data?.stays.find((stay) => stay.open);
