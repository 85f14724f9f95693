import type { Role } from '@keyround/core/access/roles';
import type { EndpointName, Reply, Sent } from '@keyround/core/api/contract';
import type { ErrorBody } from '@keyround/core/problems/problem';
import type { Me } from '@keyround/core/users/contract';
import type { Instant } from '@keyround/core/values/time';
import type { ComponentType } from 'react';

export type Stamped<Name extends EndpointName> = Sent<Name> & { client_id: string; at: Instant };

/** One write as it lies on disk. Installed phones hold these, so a change to the shape raises `ITEM_FORMAT`. */
export interface OutboxItem {
  /** Its `client_id`, and so the id of the record that it creates. */
  id: string;
  /** Items go in the order of this. */
  position: number;
  endpoint: EndpointName;
  input: { client_id: string; at: Instant } & Record<string, unknown>;
  /** These two are settled when it is stored, because what its ids stand for is gone after a sign-out. */
  title: string;
  timeZone: string;
  /** The photo is in the device's photo store, under the item's id. */
  hasPhoto: boolean;
  /** Set while it is parked. */
  refusal?: ErrorBody;
}

/** Lanes are sent side by side, so that nothing holds up an SOS and no photo holds up a record. */
export const lanes = ['urgent', 'selfie', 'record', 'photo'] as const;
export type Lane = (typeof lanes)[number];

/** Gives any kept read as the server last confirmed it, with nothing laid over it. */
export type LookUpKept = <Name extends EndpointName>(name: Name) => Reply<Name> | undefined;

/** How a write shows in one kept read. */
interface Overlay<Name extends EndpointName, Kept extends EndpointName> {
  in: Kept;
  /** The data as it will be, by the rules in `core/`. Pure, and changes nothing if the data holds the write already. */
  waiting(data: Reply<Kept>, input: Stamped<Name>, me: Me, kept: LookUpKept): Reply<Kept>;
  /** The data with the server's reply in it. Unless given, `waiting` stands until the next fetch. */
  confirmed?(data: Reply<Kept>, reply: Reply<Name>, input: Stamped<Name>): Reply<Kept>;
}

interface Remedy {
  label: string;
  onPress: () => void;
}

/** How one kind of write waits in the outbox. */
export interface QueuedWrite<Name extends EndpointName, Kept extends EndpointName> {
  endpoint: Name;
  /** Unless given it is `record`, or `selfie` for a record that travels in one request with its photo. */
  lane?: Lane;
  /** The server judges it by the check-ins that came before, so it never overtakes a slow selfie. */
  keepsItsTurn?: boolean;
  /** What the sync screen calls it. `kept` is the read that it shows in, with earlier writes laid over it. */
  describe(input: Stamped<Name>, kept: Reply<Kept> | undefined, others: LookUpKept): string;
  /** Whether it must wait until that earlier item has gone. Unless given, it waits for those whose id it names. */
  waitsFor?(input: Stamped<Name>, earlier: OutboxItem): boolean;
  shows?: Overlay<Name, Kept>;
  /** For a write that changes further kept reads. Each is made with `overlay`. */
  alsoShows?: AnyOverlay[];
  /** The feature's own way out for a parked item, which the sync screen offers first. */
  remedy?(item: OutboxItem): Remedy | undefined;
}

// The same with their types forgotten, for the outbox, which treats all kinds alike.
interface AnyOverlay {
  in: EndpointName;
  waiting<Data>(data: Data, input: OutboxItem['input'], me: Me, kept: LookUpKept): Data;
  confirmed?<Data>(data: Data, reply: unknown, input: OutboxItem['input']): Data;
}

export interface AnyQueuedWrite {
  endpoint: EndpointName;
  lane?: Lane;
  keepsItsTurn?: boolean;
  describe(input: OutboxItem['input'], kept: unknown, others: LookUpKept): string;
  waitsFor?(input: OutboxItem['input'], earlier: OutboxItem): boolean;
  shows?: AnyOverlay;
  alsoShows?: AnyOverlay[];
  remedy?(item: OutboxItem): Remedy | undefined;
}

/** Gives nothing for a kind of write that only another version of the app knows. */
export type KindOf = (endpoint: EndpointName) => AnyQueuedWrite | undefined;

export const queuedWrite = <Name extends EndpointName, Kept extends EndpointName = never>(
  kind: QueuedWrite<Name, Kept>,
) => kind as unknown as AnyQueuedWrite & { endpoint: Name };

export const overlay = <Name extends EndpointName, Kept extends EndpointName>(shown: Overlay<Name, Kept>) =>
  shown as unknown as AnyOverlay;

/** What one feature does with no signal. */
export interface OfflineFeature {
  /** Reads with no input, fetched for these roles whenever online, whether or not a screen shows them. */
  kept: Partial<Record<EndpointName, readonly Role[]>>;
  writes: AnyQueuedWrite[];
  /** Mounted while someone is signed in, to keep what is too large for one read. */
  Keeper?: ComponentType;
}
