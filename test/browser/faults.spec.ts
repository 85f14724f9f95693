import { expect } from '@playwright/test';
import { addAsset } from '../support/assets';
import { siteTime } from '../support/attendance';
import { DESKTOP, test } from '../support/browser';
import { reportIncident } from '../support/incidents';
import { finishOrder } from '../support/maintenance';
import { noticesOf } from '../support/notices';
import { addRoute } from '../support/patrols';
import { staffedWith } from '../support/people';
import {
  button,
  field,
  goTo,
  heading,
  inspect,
  record,
  screen,
  sheet,
  slideToStart,
  tab,
} from '../support/screen';
import { regainSignal, goOffline } from '../support/signal';

test('a fault is shown where it was found, repaired twice, and verified with no signal', async ({
  server,
  openApp,
  camera,
}) => {
  const place = await staffedWith(server, 'supervisor', 'technician');
  const { supervisor, technician, site, add } = place;
  const [finder, checker] = [
    await add('guard', { name: 'Nadia Greene' }),
    await add('guard', { name: 'Omar Haddad' }),
  ];
  const [dock, lobby] = (await addRoute(place, { names: ['Loading dock', 'Main lobby'], apartM: 0 }))
    .checkpoints;
  const asset = await addAsset(place, { code: 'DOOR-07', name: 'Dock door' });
  const fault = await reportIncident(server, finder, site, { checkpoint_id: dock.id, asset_id: asset.id });
  const stored = () => supervisor.call('getIncident', { id: fault.id });
  await supervisor.call('orderIncidentRepair', { id: fault.id, assignee_id: technician.id });
  const [phone, desk] = await Promise.all([
    openApp(checker),
    openApp(supervisor, { viewport: DESKTOP, path: '/inbox' }),
  ]);

  async function finishRepair(time) {
    await server.moveClocks(siteTime(`01-12 ${time}`));
    const order = { id: (await stored()).work_order_id };
    await technician.call('setWorkOrderStatus', { ...order, status: 'in_progress' });
    await finishOrder(technician, order);
    return order;
  }
  async function walkToDock() {
    camera.clear();
    await slideToStart(phone, 'Perimeter round');
    await camera.show(dock.qr_value);
    await expect(heading(phone, 'Main lobby')).toBeVisible();
  }

  await walkToDock();
  await expect(record(phone, 'Dock door sticks')).toContainText('Being fixed');
  await inspect(phone, 'known-fault');
  await button(phone, 'Report incident').click();
  await expect(screen(phone)).toContainText(/Already reported at Loading dock\s*Dock door sticks.*Category/);
  await button(phone, 'Back').click();

  // The question costs a guard who ignores it nothing: the round is still a slide and one tap.
  await finishRepair('09:05');
  await expect(heading(phone, 'Is it fixed?')).toBeVisible();
  expect(await noticesOf(finder)).toMatchObject([{ kind: 'fault_repaired' }]);
  await camera.show(lobby.qr_value);
  await expect(heading(phone, 'Is it fixed?')).toBeHidden();
  await button(phone, 'Finish patrol').click();
  await button(phone, 'Done').click();

  await goOffline(phone);
  await walkToDock();
  await inspect(phone, 'is-it-fixed');
  await button(phone, 'Not fixed').click();
  await field(phone, 'What is still wrong?').fill('It catches halfway');
  await sheet(phone).getByRole('button', { name: /SOS/ }).click({ trial: true });
  await button(phone, 'Tell the supervisors').click();
  await expect(record(phone, 'Dock door sticks')).toContainText('Not fixed');
  await regainSignal(phone);

  await record(desk, 'A repair did not fix the fault').click();
  await expect(screen(desk)).toContainText('It catches halfway');
  await inspect(desk, 'not-fixed');
  await button(desk, 'Create follow-up order').click();
  await sheet(desk)
    .getByRole('button', { name: /^Test technician/ })
    .click();
  await button(sheet(desk), 'Create work order').click();
  await expect(screen(desk)).toContainText('Work order 1002 created');

  const followUp = await finishRepair('09:12');
  await button(phone, 'Back').click();
  await button(phone, 'Scan').click();
  await button(phone, 'Yes, fixed').click();
  await expect.poll(stored).toMatchObject({ status: 'closed' });
  await button(phone, 'Back').click();
  await tab(phone, 'Incidents').click();
  await expect(heading(phone, 'Nothing reported')).toBeVisible();

  const thread =
    /Reported.*Nadia Greene.*1001 created.*1001 done.*Checked: not fixed.*Omar Haddad.*It catches halfway.*1002 created.*1002 done.*Checked: fixed/;
  await expect(screen(desk)).toContainText(thread);
  const workshop = await openApp(technician, { path: `/work-orders/${followUp.id}` });
  await expect(screen(workshop)).toContainText(thread);
  await finder.call('addToIncident', { id: fault.id, ...server.stamp(), note: 'It is the east door' });
  await expect(screen(workshop)).toContainText(/Loading dock\s*Added later: It is the east door/);
  await inspect(workshop, 'order-thread');
  await goTo(workshop, `/equipment/${asset.id}`);
  await expect(screen(workshop)).toContainText(thread);
  await expect(screen(workshop)).not.toContainText('east door');
  await inspect(workshop, 'asset-thread');
});
