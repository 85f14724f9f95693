import type { Role } from '@keyround/core/access/roles';

declare module '../platform/events' {
  interface Events {
    /**
     * Also raised when an account is deleted. Their coming shifts, open orders and plans go to the successor, who is
     * active staff but may be no member of every site, or to nobody.
     */
    'user.deactivated': {
      orgId: string;
      userId: string;
      actorId: string;
      successor: { id: string; name: string; role: Role; site_ids: string[] } | null;
    };
    /** Follows `user.deactivated`. The `users` row stays, for the work records; what is personal must go. */
    'user.deleted': { orgId: string; userId: string };
    /** Their role, sites or standing changed, or a session of theirs ended: whatever holds the old access must let go. */
    'user.access_changed': { userId: string };
  }
}
