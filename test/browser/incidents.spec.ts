import { expect } from '@playwright/test';
import { addAsset } from '../support/assets';
import { DESKTOP, test } from '../support/browser';
import { reportIncident } from '../support/incidents';
import { addRoute, startWalk } from '../support/patrols';
import { staffedWith } from '../support/people';
import { printedPages } from '../support/printout';
import { button, field, radio, record, screen, sheet, tab, takePhoto } from '../support/screen';
import { loseSignal, regainSignal, restartWithNoSignal } from '../support/signal';

test('a fault goes from a patrol to a work order, with its text and photo', async ({
  server,
  openApp,
  camera,
}) => {
  const people = await staffedWith(server, 'guard', 'supervisor', 'technician');
  const asset = await addAsset(people, { name: 'Dock shutter' });
  const { route, checkpoints } = await addRoute(people, { names: ['Loading dock', 'Roof'] });
  const walk = await startWalk(people.guard, route, server.clock.now());
  await walk.scan(checkpoints[0], server.clock.now());
  const [guard, supervisor] = await Promise.all([
    openApp(people.guard),
    openApp(people.supervisor, { path: '/incidents', viewport: DESKTOP }),
  ]);

  await button(guard, /^Continue/).click();
  await button(guard, 'Report incident').click();
  await radio(guard, 'Maintenance').click();
  await radio(guard, 'Critical').click();
  await field(guard, 'What did you find?').fill('The shutter <b> will not close');
  await takePhoto(guard);
  await button(guard, /^Asset: /).click();
  await camera.show(asset.qr_value);
  await expect(button(guard, 'Asset: Dock shutter')).toBeVisible();
  camera.clear();
  await expect(screen(guard)).toContainText('Your position is attached');
  await button(guard, 'Send report').click();
  await expect(button(guard, 'Finish patrol')).toBeVisible();

  await expect(screen(supervisor).getByRole('row', { name: /The shutter/ })).toContainText('Loading dock');
  await record(supervisor, 'The shutter').click();
  await expect(button(supervisor, 'Photo 1 of 1')).toBeVisible();
  await button(supervisor, 'Add review note').click();
  await field(supervisor, 'Note').fill('Guard posted there until it shuts');
  await button(sheet(supervisor), 'Save').click();
  await expect(screen(supervisor)).toContainText('Guard posted there');
  await button(supervisor, 'Create work order').click();
  await button(sheet(supervisor), 'Test technician').click();
  await button(sheet(supervisor), 'Create work order').click();
  await expect(screen(supervisor)).toContainText('In review');
  await expect(button(supervisor, 'Create work order')).toBeHidden();

  await button(supervisor, 'Print or save as PDF').click();
  const [paper] = await printedPages(supervisor, 'incident');
  expect(paper.text).toMatch(
    /Loading dock[^]*The shutter <b> will not close[^]*Photos[^]*Guard posted there/,
  );

  const [incident] = (await people.supervisor.call('listIncidents')).items;
  expect(incident).toMatchObject({
    run_id: walk.run.id,
    checkpoint_id: checkpoints[0].id,
    lat: 40,
    lng: -74,
  });
  expect(await people.technician.call('getWorkOrder', { id: incident.work_order_id })).toMatchObject({
    title: 'The shutter <b> will not close',
    priority: 'urgent',
    asset_id: asset.id,
    photos: [{}],
    origins: [{ location: 'Loading dock' }],
  });

  await button(supervisor, 'Back').click();
  await loseSignal(supervisor);
  await button(supervisor, 'Report incident').click();
  await radio(supervisor, 'Hazard').click();
  await field(supervisor, 'What did you find?').fill('Glass by the shutter');
  await button(supervisor, 'Send report').click();
  await expect(screen(supervisor).getByRole('row')).toHaveText([
    /Severity/,
    /Glass by the shutter.*Saved on this phone/,
    /The shutter/,
  ]);
});

test('an incident and its photo are reported from a cold start, with no signal and no position', async ({
  server,
  openApp,
  camera,
}) => {
  const place = await staffedWith(server, 'guard');
  const { admin, guard, site } = place;
  const door = await addAsset(place, { name: 'Fire door' });
  await reportIncident(server, admin, site, { category: 'hazard', description: 'Ice on the ramp' });
  const page = await openApp(guard, { permissions: ['camera'] });
  await restartWithNoSignal(page);
  await tab(page, 'Incidents').click();
  await expect(record(page, 'Ice on the ramp')).toBeVisible();
  await button(page, 'Report incident').click();
  await radio(page, 'Incident').click();
  await field(page, 'What did you find?').fill('Forced door on B2');
  await button(page, /^Asset: /).click();
  await camera.show(door.qr_value);
  await expect(button(page, 'Asset: Fire door')).toBeVisible();
  camera.clear();
  await takePhoto(page);
  await button(page, 'Send report').click();
  await expect(record(page, 'Forced door on B2')).toContainText('Saved on this phone');

  await expect(page).toHaveURL('/incidents');
  await page.reload();
  await expect(record(page, 'Forced door on B2')).toBeVisible();
  await record(page, 'Forced door on B2').click();
  await expect(button(page, /^Photo 1 of 1, /)).toBeVisible();
  await expect(screen(page)).toContainText('Fire door');
  await button(page, 'Add to this report').click();
  await field(page, 'Correction or new facts').fill('It is on B1');
  await button(sheet(page), 'Save').click();
  await expect(screen(page)).toContainText('It is on B1');
  await regainSignal(page);
  await expect(button(page, 'Photo 1 of 1')).toBeVisible();
  expect((await admin.call('listIncidents', { reporter_id: guard.id })).items).toMatchObject([
    { description: 'Forced door on B2', lat: null, photo_paths: [expect.any(String)] },
  ]);
  await expect
    .poll(async () => (await guard.call('getMyIncidents')).items.flatMap(({ reviews }) => reviews))
    .toMatchObject([{ note: 'It is on B1' }]);
});
