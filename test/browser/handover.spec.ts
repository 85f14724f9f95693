import { expect } from '@playwright/test';
import { addShift, checkIn, putOnShift } from '../support/attendance';
import { DESKTOP, test } from '../support/browser';
import { reportIncident } from '../support/incidents';
import { addRoute } from '../support/patrols';
import { staffedWith } from '../support/people';
import { button, field, inspect, record, screen, sheet } from '../support/screen';
import { loseSignal, regainSignal, goOffline } from '../support/signal';

/** The two taps that it takes from Today. */
async function passGate(page, action) {
  await button(page, action).click();
  await expect(screen(page)).toContainText('Inside site area');
  await button(page, action).click();
}

test('a technician hands over to a guard with no signal, and the supervisor sees that it was read', async ({
  server,
  openApp,
}) => {
  const place = await staffedWith(server, 'supervisor');
  const { supervisor, site, add } = place;
  const [technician, guard] = [
    await add('technician', { name: 'Tomas Reyes' }),
    await add('guard', { name: 'Nadia Greene' }),
  ];
  await putOnShift(
    supervisor,
    await addShift(supervisor, site, '01:00-09:00', { name: 'Night works' }),
    technician,
  );
  await putOnShift(supervisor, await addShift(supervisor, site, '09:00-17:00'), guard);
  await checkIn(technician, site, '01-12 01:00');
  await addRoute(place, { times: ['09:12'] });
  const { id } = await reportIncident(server, technician, site);
  await supervisor.call('orderIncidentRepair', { id, assignee_id: technician.id });
  await reportIncident(server, supervisor, site, { category: 'incident', description: 'Laptop stolen' });
  const [desk, leaving, arriving] = await Promise.all([
    openApp(supervisor, { viewport: DESKTOP, path: '/site-notes' }),
    openApp(technician),
    openApp(guard),
  ]);

  await button(desk, 'Create first note').click();
  await field(desk, 'Note').fill('Sign each master key out and back in.');
  await button(sheet(desk), 'Save').click();
  await expect(button(leaving, 'Site notes (1)')).toBeVisible();

  await loseSignal(leaving);
  await passGate(leaving, 'Check out');
  await expect(screen(leaving)).toContainText(/Checked out\s*Saved on this phone/);
  await button(leaving, 'Leave a note for the next shift').click();
  await field(leaving, 'Note').fill('Lift 2 is isolated until noon');
  await button(leaving, 'Leave note').click();
  await expect(screen(leaving)).toContainText(/until noon\s*Saved on this phone/);
  await inspect(leaving, 'note-left');
  await regainSignal(leaving);

  await expect(record(arriving, 'Lift 2 is isolated')).toContainText('New');
  await goOffline(arriving);
  await passGate(arriving, 'Check in');
  await expect(screen(arriving)).toContainText(
    /Checked in.*Tomas Reyes.*Lift 2 is isolated.*master key.*While you were away\s*Dock door sticks\s*Being fixed/,
  );
  await expect(screen(arriving)).not.toContainText('Laptop');
  await inspect(arriving, 'handover');
  await button(arriving, 'Got it').first().click();
  await expect(button(arriving, 'Got it')).toHaveCount(1);
  await button(arriving, 'Done').click();
  await button(arriving, 'Site notes (1)').click();
  await expect(screen(arriving)).toContainText('Sign each master key out');
  await regainSignal(arriving);

  await expect(screen(desk)).toContainText(
    /back in\.\s*Nobody has read it yet.*until noon\s*Read by 1 person\s*Nadia Greene/,
  );
});
