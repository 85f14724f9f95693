import { isBefore, msBetween, plusDays, type Instant } from '@keyround/core/values/time';
import { dateAt, instantAt } from '@keyround/server/platform/wallClock';
import { startStage } from '../stage';
import { sampleAlerts } from './alerts';
import { sampleAssets } from './assets';
import { sampleAttendance } from './attendance';
import { sampleCover } from './cover';
import { sampleFaults } from './faults';
import { sampleHandover } from './handover';
import { sampleIncidents } from './incidents';
import { sampleOddJobs } from './oddJobs';
import { sampleOrganization } from './organization';
import { sampleParts } from './parts';
import { samplePatrols } from './patrols';
import { samplePeople } from './people';
import { samplePmPlans } from './pmPlans';
import { sampleRequests } from './requests';
import { sampleRollCall } from './rollCall';
import { sampleRoster } from './roster';
import { SAMPLE_DAYS, type Sample } from './sample';
import { sampleWorkOrders } from './workOrders';

/** Each makes its standing records at once, and books its history as scenes. */
const chapters: ((sample: Sample) => Promise<void> | void)[] = [
  samplePeople,
  sampleRoster,
  sampleAttendance,
  sampleAssets,
  sampleParts,
  sampleWorkOrders,
  sampleOddJobs,
  samplePmPlans,
  samplePatrols,
  sampleIncidents,
  sampleFaults,
  sampleHandover,
  sampleRequests,
  sampleAlerts,
  sampleRollCall,
  sampleCover,
];

export async function loadSample(
  environment: Parameters<typeof startStage>[1],
  now: Instant,
  fullDays = SAMPLE_DAYS,
) {
  const stage = await startStage(plusDays(now, -SAMPLE_DAYS - 2), environment);
  try {
    const cast = await sampleOrganization(stage);
    const { timezone } = cast.tower;
    const scenes: { instant: Instant; play: () => Promise<unknown> }[] = [];
    const today = dateAt(now, timezone);
    const sample: Sample = {
      ...cast,
      stage,
      now,
      fullDays,
      day: (offset) => plusDays(today, offset),
      timeOn: (offset, time) => instantAt(plusDays(today, offset), time, timezone),
      at: (instant, play) => void (isBefore(instant, now) && scenes.push({ instant, play })),
    };
    for (const chapter of chapters) await chapter(sample);
    for (const { instant, play } of scenes.toSorted((a, b) => msBetween(b.instant, a.instant))) {
      stage.clock.set(instant);
      await play();
    }
    await stage.jobsDone();
  } finally {
    await stage.stop();
  }
}
