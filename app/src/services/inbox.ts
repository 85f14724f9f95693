import { useRead } from './useRead';

/** The live channel keeps it current, so opening a screen needn't fetch it again. */
export const useMyInbox = () => useRead('getMyInbox', {}, { staleTime: Infinity });

export const useUnreadCount = () => useMyInbox().data?.unread ?? 0;
