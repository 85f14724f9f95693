import { z } from 'zod';
import type { Endpoints } from '../api/endpoint';
import * as input from '../api/inputs';
import * as reply from '../api/replies';

export const MAX_STANDING_NOTES = 20;
const MAX_SITE_NOTE_CHARS = 4000;

const noteKinds = ['standing', 'handover'] as const;

export const noteForm = z.object({ text: input.text(MAX_SITE_NOTE_CHARS).min(1) });
const noteInput = noteForm.extend({ site_id: input.id });

const siteNote = z.object({
  id: reply.id,
  site_id: reply.id,
  kind: z.enum(noteKinds),
  text: z.string(),
  author_id: reply.id,
  author_name: z.string(),
  at: reply.instant,
  /** The caller wrote this wording, or has confirmed reading it. */
  read: z.boolean(),
});
export type SiteNote = z.output<typeof siteNote>;

const reader = z.object({ user_id: reply.id, name: z.string(), at: reply.instant });
export type Reader = z.output<typeof reader>;

const managedNote = siteNote.extend({ archived: z.boolean(), readers: z.array(reader) });
export type ManagedNote = z.output<typeof managedNote>;

const happening = z.object({
  kind: z.enum([
    'sos',
    'reported',
    'repaired',
    'round_missed',
    'round_incomplete',
    'order_assigned',
    'order_done',
    'asset_serviced',
  ]),
  /** Of the alert, incident, run, order or asset. */
  id: reply.id,
  site_id: reply.id,
  title: z.string(),
  at: reply.instant,
});
export type Happening = z.output<typeof happening>;

/** Both newest first. */
const myHandover = z.object({ notes: z.array(siteNote), happenings: z.array(happening) });
export type MyHandover = z.output<typeof myHandover>;

export const handoverEndpoints = {
  getMyHandover: {
    summary: 'Read one’s sites’ notes and what happened there since one’s last shift, to keep on the device',
    method: 'GET',
    path: '/me/handover',
    permission: 'attendance.record',
    reply: myHandover,
    // Not every order and scan, which change all shift long: the app asks again at each check-in.
    records: ['site_note', 'incident', 'user'],
  },
  leaveHandoverNote: {
    summary: 'Leave a note for the next people at a site',
    method: 'POST',
    path: '/handover-notes',
    permission: 'attendance.record',
    input: noteInput.extend(input.stamp),
    reply: siteNote,
    status: 201,
    records: ['site_note'],
  },
  withdrawHandoverNote: {
    summary: 'Take back a handover note of one’s own',
    method: 'DELETE',
    path: '/handover-notes/{id}',
    permission: 'attendance.record',
    reply: reply.nothing,
    records: ['site_note'],
  },
  confirmNoteRead: {
    summary: 'Confirm having read a note',
    method: 'POST',
    path: '/site-notes/{id}/read',
    permission: 'attendance.record',
    input: z.object(input.stamp),
    reply: reply.nothing,
    records: ['site_note'],
  },
  listSiteNotes: {
    summary: 'List a site’s standing or handover notes with who has read them, newest first',
    method: 'GET',
    path: '/site-notes',
    permission: 'attendance.manage',
    input: z.object({ site_id: input.id, kind: z.enum(noteKinds), ...input.paging }),
    reply: reply.pageOf(managedNote),
    records: ['site_note'],
  },
  createStandingNote: {
    summary: 'Add a standing note to a site',
    method: 'POST',
    path: '/site-notes',
    permission: 'attendance.manage',
    input: noteInput,
    reply: managedNote,
    status: 201,
    records: ['site_note'],
  },
  editSiteNote: {
    summary: 'Reword a standing note, which everyone must then read again, or remove any note',
    method: 'PATCH',
    path: '/site-notes/{id}',
    permission: 'attendance.manage',
    input: noteForm.extend({ archived: z.literal(true) }).partial(),
    reply: managedNote,
    records: ['site_note'],
  },
} as const satisfies Endpoints;
