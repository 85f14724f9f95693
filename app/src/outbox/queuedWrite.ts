import type { Role } from '@keyround/core/access/roles';
import type { EndpointName, Reply, Sent } from '@keyround/core/api/contract';
import type { ErrorBody } from '@keyround/core/problems/problem';
import type { Me } from '@keyround/core/users/contract';
import type { Instant } from '@keyround/core/values/time';

export type Stamped<Name extends EndpointName> = Sent<Name> & { client_id: string; at: Instant };

/** One write as it lies on disk. Installed phones hold these, so a change to the shape needs a migration. */
export interface OutboxItem {
  /** Its `client_id`, and so the id of the record that it creates. */
  id: string;
  /** Items go in the order of this. */
  position: number;
  endpoint: EndpointName;
  input: { client_id: string; at: Instant } & Record<string, unknown>;
  /** The photo is in the device's photo store, under the item's id. */
  hasPhoto: boolean;
  /** Set while it is parked. */
  refusal?: ErrorBody;
}

/** Lanes are sent side by side, so that nothing holds up an SOS and no photo holds up a record. */
export const lanes = ['urgent', 'record', 'photo'] as const;
export type Lane = (typeof lanes)[number];

/** How one kind of write waits in the outbox. */
export interface QueuedWrite<Name extends EndpointName, Kept extends EndpointName> {
  endpoint: Name;
  /** `record` unless given. */
  lane?: Lane;
  /** What the sync screen calls it. */
  describe(input: Stamped<Name>, kept: Reply<Kept> | undefined): string;
  /** Whether it must wait until that earlier item has gone. Unless given, it waits for those whose id it names. */
  waitsFor?(input: Stamped<Name>, earlier: OutboxItem): boolean;
  shows?: {
    /** The kept read that it is laid over. */
    in: Kept;
    /** The data as it will be, by the rules in `core/`. Pure, and changes nothing if the data holds the write already. */
    waiting(data: Reply<Kept>, input: Stamped<Name>, me: Me): Reply<Kept>;
    /** The data with the server's reply in it. Unless given, `waiting` stands until the next fetch. */
    confirmed?(data: Reply<Kept>, reply: Reply<Name>, input: Stamped<Name>): Reply<Kept>;
  };
}

/** The same with its types forgotten, for the outbox, which treats all kinds alike. */
export interface AnyQueuedWrite {
  endpoint: EndpointName;
  lane?: Lane;
  describe(input: OutboxItem['input'], kept: unknown): string;
  waitsFor?(input: OutboxItem['input'], earlier: OutboxItem): boolean;
  shows?: {
    in: EndpointName;
    waiting<Data>(data: Data, input: OutboxItem['input'], me: Me): Data;
    confirmed?<Data>(data: Data, reply: unknown, input: OutboxItem['input']): Data;
  };
}

export const queuedWrite = <Name extends EndpointName, Kept extends EndpointName = never>(
  kind: QueuedWrite<Name, Kept>,
) => kind as unknown as AnyQueuedWrite & { endpoint: Name };

/** What one feature does with no signal. */
export interface OfflineFeature {
  /** Reads with no input, fetched for these roles whenever online, whether or not a screen shows them. */
  kept: Partial<Record<EndpointName, readonly Role[]>>;
  writes: AnyQueuedWrite[];
}
