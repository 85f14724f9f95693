import type { ProblemEntries } from '../problems/entry';

export const workOrderProblems = {
  invalid_transition: {
    status: 409,
    en: 'The work order can’t go to that status from the one it has now.',
    es: 'La orden no puede pasar a ese estado desde el que tiene ahora.',
  },
  order_closed: {
    status: 409,
    en: 'This work order is closed. Only its hours and parts can be corrected, by a manager.',
    es: 'Esta orden está cerrada. Solo un responsable puede corregir sus horas y repuestos.',
  },
  completion_note_required: {
    status: 422,
    field: 'note',
    en: 'Say what was done.',
    es: 'Indica qué se hizo.',
  },
  checklist_incomplete: {
    status: 422,
    en: 'Finish the required checklist steps first. Next: {step}',
    es: 'Completa antes los pasos obligatorios. Siguiente: {step}',
  },
  correction_reason_required: {
    status: 422,
    field: 'reason',
    en: 'Say why this closed work order is being corrected.',
    es: 'Indica por qué se corrige esta orden cerrada.',
  },
  assignee_required: {
    status: 422,
    field: 'assignee_id',
    en: 'Choose who takes this over, or cancel the work order.',
    es: 'Elige quién se hace cargo, o cancela la orden.',
  },
  asset_at_other_site: {
    status: 422,
    field: 'asset_id',
    en: 'This asset is at another site.',
    es: 'Este activo está en otra sede.',
  },
  own_work_needs_asset: {
    status: 403,
    field: 'asset_id',
    en: 'Choose the asset that you are working on.',
    es: 'Elige el activo en el que trabajas.',
  },
  more_than_used: {
    status: 409,
    field: 'qty',
    en: 'This work order used only {used}.',
    es: 'En esta orden solo se usaron {used}.',
  },
  more_than_logged: {
    status: 409,
    field: 'hours',
    en: 'This work order has only {logged} h logged.',
    es: 'Esta orden solo tiene {logged} h registradas.',
  },
  unknown_step: {
    status: 409,
    en: 'This step is no longer on the checklist.',
    es: 'Este paso ya no está en la lista.',
  },
  wrong_answer_kind: {
    status: 422,
    en: 'That answer doesn’t suit this kind of step.',
    es: 'Esa respuesta no corresponde a este tipo de paso.',
  },
  limits_reversed: {
    status: 400,
    en: 'The upper limit can’t be under the lower one.',
    es: 'El límite superior no puede ser menor que el inferior.',
  },
  due_given_twice: {
    status: 400,
    en: 'Give either due_at or due_date.',
    es: 'Indica due_at o due_date, no ambos.',
  },
} satisfies ProblemEntries;
