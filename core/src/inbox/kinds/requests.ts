import { managerRoles } from '../../access/roles';
import type { Kinds } from './kind';

const toTeam = { for: managerRoles, opens: 'request' } as const;
const toSender = { for: ['occupant'], opens: 'request', mailed: true } as const;

export const requestKinds = {
  incident_high: {
    for: managerRoles,
    opens: 'incident',
    tone: 'warning',
    en: ['Serious incident', '{who} at {site}: {what}'],
    es: ['Incidencia grave', '{who}, en {site}: {what}'],
  },
  incident_critical: {
    for: managerRoles,
    opens: 'incident',
    tone: 'danger',
    mailed: true,
    neverMuted: true,
    en: ['Critical incident', '{who} at {site}: {what}'],
    es: ['Incidencia crítica', '{who}, en {site}: {what}'],
  },
  incident_added_to: {
    for: managerRoles,
    opens: 'incident',
    en: ['Added to a report', '{who}: “{note}”'],
    es: ['Informe ampliado', '{who}: «{note}»'],
  },
  request_new: {
    ...toTeam,
    en: ['New request', '{place}: {what}'],
    es: ['Nueva solicitud', '{place}: {what}'],
  },
  request_urgent: {
    ...toTeam,
    tone: 'danger',
    mailed: true,
    en: ['Urgent request', '{site}, {place}: {what}'],
    es: ['Solicitud urgente', '{site}, {place}: {what}'],
  },
  request_requester_reply: {
    ...toTeam,
    en: ['Message about a request', '{place}: “{note}”'],
    es: ['Mensaje sobre una solicitud', '{place}: «{note}»'],
  },
  request_rated_poorly: {
    ...toTeam,
    tone: 'warning',
    en: ['Low rating', '{rating} out of 5 for “{what}”'],
    es: ['Valoración baja', '{rating} de 5 para «{what}»'],
  },
  request_received: {
    ...toSender,
    en: ['We have your request', '“{what}” has reached the team.'],
    es: ['Hemos recibido tu solicitud', '«{what}» ha llegado al equipo.'],
  },
  request_accepted: {
    ...toSender,
    en: ['Your request was accepted', 'The team will take care of “{what}”.'],
    es: ['Solicitud aceptada', 'El equipo se ocupará de «{what}».'],
  },
  request_in_progress: {
    ...toSender,
    en: ['Your request is being worked on', 'Someone is working on “{what}”.'],
    es: ['Estamos trabajando en tu solicitud', 'Ya hay alguien con «{what}».'],
  },
  request_on_hold: {
    ...toSender,
    tone: 'warning',
    en: ['Work on your request is paused', 'The team will come back to “{what}”.'],
    es: ['El trabajo está en pausa', 'El equipo retomará «{what}».'],
  },
  request_returned: {
    ...toSender,
    en: ['Your request is being looked at again', 'The team is planning “{what}” afresh.'],
    es: ['Estamos revisando de nuevo tu solicitud', 'El equipo está replanteando «{what}».'],
  },
  request_resolved: {
    ...toSender,
    tone: 'good',
    en: ['Your request is resolved', '“{what}” is done. Tell us how it went.'],
    es: ['Solicitud resuelta', 'Hemos terminado con «{what}». Cuéntanos qué tal.'],
  },
  request_rejected: {
    ...toSender,
    tone: 'warning',
    en: ['Your request was rejected', '“{what}”. The reason: {note}'],
    es: ['Solicitud rechazada', '«{what}». El motivo: {note}'],
  },
  request_team_reply: {
    ...toSender,
    en: ['The team replied', 'About “{what}”: {note}'],
    es: ['El equipo ha respondido', 'Sobre «{what}»: {note}'],
  },
} as const satisfies Kinds;
