import type { CalendarDate, Instant, WallTime } from '@keyround/core/values/time';
import type { Stage } from '../stage';
import type { sampleOrganization } from './organization';

/** What each feature's sample records are made with. They go through the API, so they obey every rule. */
export type Sample = Awaited<ReturnType<typeof sampleOrganization>> & {
  stage: Stage;
  /** The real time at which the sample is being loaded. */
  now: Instant;
  /** How many past days hold routine shifts, rounds and jobs. Earlier ones hold only the larger stories. */
  fullDays: number;
  /** The date so many days from today. */
  day(offset: number): CalendarDate;
  timeOn(offset: number, time: WallTime): Instant;
  /** Plays `scene` with the clock at that instant, in order with every other feature's scenes. One that is yet to come is left out. */
  at(instant: Instant, scene: () => Promise<unknown>): void;
};

/** How far back the sample's history may reach. */
export const SAMPLE_DAYS = 91;
