import type { ProblemEntries } from '../problems/entry';

export const requestProblems = {
  already_triaged: {
    status: 409,
    en: 'This request has already been accepted, rejected or withdrawn.',
    es: 'Esta solicitud ya se aceptó, se rechazó o se retiró.',
  },
  not_resolved: {
    status: 409,
    en: 'A request can be rated once it is resolved.',
    es: 'Podrás valorar la solicitud cuando esté resuelta.',
  },
  already_rated: {
    status: 409,
    en: 'You have rated this request, and it is too late to change that.',
    es: 'Ya has valorado esta solicitud y es tarde para cambiarlo.',
  },
  order_at_other_site: {
    status: 422,
    field: 'work_order_id',
    en: 'Choose a work order at the request’s own site.',
    es: 'Elige una orden de trabajo de la misma sede que la solicitud.',
  },
  site_takes_no_requests: {
    status: 422,
    field: 'site_id',
    en: 'This site is archived and takes no requests.',
    es: 'Esta sede está archivada y no admite solicitudes.',
  },
} satisfies ProblemEntries;
