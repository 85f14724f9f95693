import type { Feature } from '../platform/feature';
import { writeRecord } from '../platform/http/handler';
import { acknowledgeAlert, markAlertShown, resolveAlert } from './answerAlert';
import { closeOldDrills, getSosReadiness, startDrill } from './drills';
import { getMySos, locateSos, reportSafe } from './ownSos';
import { raiseAlert } from './raiseAlert';
import { getAlert, listAlerts } from './readAlerts';
import { createSosTimer } from './timer';

export function alerts(): Feature {
  let timer: ReturnType<typeof createSosTimer>;
  return {
    routes: {
      listAlerts,
      getAlert,
      getMySos,
      getSosReadiness,
      markAlertShown,
      raiseAlert: writeRecord(raiseAlert, getAlert),
      locateSos: writeRecord(locateSos, getMySos),
      reportSafe: writeRecord(reportSafe, getMySos),
      acknowledgeAlert: writeRecord(acknowledgeAlert, getAlert),
      resolveAlert: writeRecord(resolveAlert, getAlert),
      startDrill: writeRecord(startDrill, getAlert),
    },
    neverLimited: [
      'raiseAlert',
      'locateSos',
      'reportSafe',
      'getMySos',
      'listAlerts',
      'getAlert',
      'markAlertShown',
      'acknowledgeAlert',
      'resolveAlert',
    ],
    on: { 'alert.due': (ctx) => ctx.afterCommit(timer.tick) },
    sweeps: {
      closeOldDrills: { everyMinutes: 1, run: closeOldDrills },
      // The timer does this every second. As a sweep, it can also be run by whoever moves the clock by hand.
      sendDueAlerts: {
        everyMinutes: 30,
        run() {
          timer.tick();
          return timer.settled();
        },
      },
    },
    attach(http, newContext) {
      timer = createSosTimer(newContext);
      http.server.once('listening', timer.start);
      http.addHook('onClose', () => timer.stop());
    },
  };
}
