import type { Reply } from '@keyround/core/api/contract';
import type { Incident } from '@keyround/core/incidents/contract';
import { faultStage } from '@keyround/core/incidents/thread';
import type { Me } from '@keyround/core/users/contract';
import type { LookUpKept, Stamped } from '../outbox/queuedWrite';

type Kept = Reply<'getMyIncidents'>;

export const withIncident = ({ items }: Kept, incident: Incident): Kept => ({
  items: [incident, ...items.filter(({ id }) => id !== incident.id)],
});

export function withWaitingReport(data: Kept, report: Stamped<'reportIncident'>, me: Me, kept: LookUpKept) {
  if (data.items.some(({ id }) => id === report.client_id)) return data;
  const checkpoint = kept('getMyPatrols')?.labels.find(
    (label) => label.checkpoint_id === report.checkpoint_id,
  );
  return withIncident(data, {
    id: report.client_id,
    site_id: report.site_id,
    reporter_id: me.id,
    reporter_name: me.name,
    run_id: report.run_id ?? null,
    checkpoint_id: report.checkpoint_id ?? null,
    checkpoint_name: checkpoint?.name ?? null,
    asset_id: report.asset_id ?? null,
    asset_name: null,
    category: report.category,
    severity: report.severity,
    description: report.description,
    location: report.location ?? '',
    lat: report.lat ?? null,
    lng: report.lng ?? null,
    accuracy_m: report.accuracy_m ?? null,
    at: report.at,
    received_at: report.at,
    status: 'open',
    work_order_id: null,
    work_order_number: null,
    work_order_status: null,
    flags: [],
    photo_paths: [],
    photos: [],
    reviews: [],
    thread: [{ kind: 'reported', at: report.at, user_name: me.name, order_number: null, note: '' }],
  });
}

export function withWaitingAddition(data: Kept, { id, at, note }: Stamped<'addToIncident'>, me: Me): Kept {
  const added = { at, note, user_name: me.name, addition: true, status: null, work_order_number: null };
  const lacksIt = (report: Incident) =>
    report.id === id && !report.reviews.some((review) => review.addition && review.note === note);
  return {
    items: data.items.map((report) =>
      lacksIt(report) ? { ...report, reviews: [...report.reviews, added] } : report,
    ),
  };
}

export function withWaitingAnswer(data: Kept, answer: Stamped<'verifyRepair'>, me: Me): Kept {
  const { at, fixed, note = '' } = answer;
  const isAsked = (fault: Incident) =>
    fault.id === answer.id &&
    fault.work_order_id === answer.work_order_id &&
    faultStage(fault) === 'to_check';
  const answered = (fault: Incident): Incident => ({
    ...fault,
    status: fixed ? 'closed' : 'in_review',
    thread: [
      ...fault.thread,
      {
        kind: fixed ? 'fixed' : 'not_fixed',
        at,
        user_name: me.name,
        order_number: fault.work_order_number,
        note,
      },
    ],
  });
  return { items: data.items.map((fault) => (isAsked(fault) ? answered(fault) : fault)) };
}
