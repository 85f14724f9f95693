import type { Sent } from '@keyround/core/api/contract';
import type { Site } from '@keyround/core/sites/contract';
import type { Sample } from './sample';

/** Its name, how far north and east of the site's centre it is, its instruction and its NFC tag. */
type Place = [name: string, northM: number, eastM: number, instruction: string, nfcId?: string];

const PERIMETER: Place[] = [
  ['Main lobby', -35, 0, 'Try both street doors.'],
  ['Loading dock', -20, 70, 'Check that the shutter is down and locked.', '04A23B7A1C5E80'],
  ['Car park, B1', 40, 75, 'Note any car that has no permit.'],
  ['Pump room, B2', 65, 10, 'Check that the floor is dry and the door locked.', '04C9127A1C5E80'],
  ['Bin store', 45, -65, 'Lids shut, and nothing stacked against the wall.'],
  ['Quay gate', -25, -80, 'Pull on the padlock.'],
];
const PLANT: Place[] = [
  ['Boiler room', 20, 25, 'No smell of gas, and no fault light on the panel.'],
  ['Switch room', 30, -20, 'Keep the way to the boards clear.'],
  ['Roof door', -5, -10, 'It must be shut, with its alarm set.'],
];
const FENCE: Place[] = [
  ['Gate 2', -110, 0, 'Barrier down, and the cabin locked.'],
  ['Fuel store', -10, 130, 'Look for spills around the bund.'],
  ['Canal fence', 140, 30, 'Look for cuts in the mesh.'],
  ['Workshop', 30, -120, 'Windows shut, and the compressor off.'],
];

const METRES_PER_DEGREE = 111_195;

export const movedBy = ({ lat, lng }: { lat: number; lng: number }, northM: number, eastM: number) => ({
  lat: lat + northM / METRES_PER_DEGREE,
  lng: lng + eastM / METRES_PER_DEGREE / Math.cos((lat * Math.PI) / 180),
});

/** The routes and their checkpoints, as yet with no times. */
export async function sampleRoutes({ admin, tower, yard }: Sample) {
  const addCheckpoints = (site: Site, places: Place[]) =>
    Promise.all(
      places.map(([name, northM, eastM, instruction, nfc_uid]) =>
        admin.call('createCheckpoint', {
          site_id: site.id,
          name,
          instruction,
          nfc_uid,
          ...movedBy(site, northM, eastM),
        }),
      ),
    );
  const outside = await addCheckpoints(tower, PERIMETER);

  async function addRoute(
    site: Site,
    checkpoints: typeof outside,
    fields: Pick<Sent<'createRoute'>, 'name' | 'expected_min' | 'strict_order'>,
  ) {
    const checkpoint_ids = checkpoints.map(({ id }) => id);
    const route = { ...fields, site_id: site.id, checkpoint_ids, tolerance_min: 5, times: [] };
    return { ...(await admin.call('createRoute', route)), checkpoints };
  }

  await addRoute(tower, outside.toSpliced(2, 3), {
    name: 'Lock-up check',
    expected_min: 10,
    strict_order: false,
  });
  const [inside, fence] = [await addCheckpoints(tower, PLANT), await addCheckpoints(yard, FENCE)];
  return {
    perimeter: await addRoute(tower, outside, {
      name: 'Perimeter round',
      expected_min: 30,
      strict_order: true,
    }),
    plant: await addRoute(tower, inside, { name: 'Plant rooms', expected_min: 20, strict_order: false }),
    fence: await addRoute(yard, fence, { name: 'Yard fence', expected_min: 25, strict_order: true }),
  };
}

export type SampleRoute = Awaited<ReturnType<typeof sampleRoutes>>['perimeter'];
