import type { ProblemEntries } from '../problems/entry';

export const attendanceProblems = {
  mock_location: {
    status: 422,
    en: 'This position is simulated',
    es: 'Esta ubicación es simulada',
  },
  poor_accuracy: {
    status: 422,
    en: 'Location is not accurate enough (±{accuracy} m)',
    es: 'La ubicación no es lo bastante precisa (±{accuracy} m)',
  },
  outside_geofence: {
    status: 422,
    en: 'Outside site area ({distance} m)',
    es: 'Fuera del área de la sede ({distance} m)',
  },
  clock_ahead: {
    status: 422,
    en: 'This device’s clock is ahead. Set it to automatic time and try again.',
    es: 'El reloj de este dispositivo va adelantado. Ponlo en hora automática y vuelve a intentarlo.',
  },
  selfie_required: {
    status: 422,
    en: 'This site needs a selfie to check in.',
    es: 'En esta sede hace falta un selfi para fichar la entrada.',
  },
  already_checked_in: {
    status: 409,
    en: 'You are already checked in. Check out first.',
    es: 'Ya has fichado la entrada. Ficha antes la salida.',
  },
  not_checked_in: {
    status: 409,
    en: 'You were not checked in at this site at that time.',
    es: 'A esa hora no tenías una entrada fichada en esta sede.',
  },
  time_missing: {
    status: 400,
    en: 'Give a check-in or check-out time.',
    es: 'Indica una hora de entrada o de salida.',
  },
  time_in_future: {
    status: 422,
    en: 'That time has not come yet.',
    es: 'Esa hora todavía no ha llegado.',
  },
  out_before_in: {
    status: 422,
    en: 'The check-out would be before the check-in.',
    es: 'La salida quedaría antes de la entrada.',
  },
  stay_overlaps: {
    status: 409,
    en: 'This person has another check-in during those hours. Correct or cancel that one first.',
    es: 'Esta persona tiene otro fichaje en esas horas. Corrígelo o anúlalo primero.',
  },
  stay_unfinished: {
    status: 409,
    en: 'There is no check-out yet. Record one first.',
    es: 'Todavía no hay salida. Regístrala primero.',
  },
  stay_cancelled: {
    status: 409,
    en: 'This check-in was rejected or cancelled. Send a new claim with both times.',
    es: 'Esta entrada se rechazó o se anuló. Envía otra corrección con las dos horas.',
  },
  claim_waiting: {
    status: 409,
    en: 'A claim for this time is still waiting for a decision.',
    es: 'Hay una corrección de esta hora pendiente de decisión.',
  },
  claim_decided: {
    status: 409,
    en: 'This claim has already been decided.',
    es: 'Esta corrección ya está resuelta.',
  },
  own_attendance: {
    status: 422,
    en: 'Another manager has to decide on your own hours.',
    es: 'Tus propias horas las tiene que decidir otro responsable.',
  },
} satisfies ProblemEntries;
