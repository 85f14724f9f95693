import { contract } from '@keyround/core/api/contract';
import { faultStage } from '@keyround/core/incidents/thread';
import { expect, test } from 'vitest';
import { withIncident, withWaitingAnswer, withWaitingReport } from './incidentOverlay';

const me = { id: 'guard', name: 'Nadia' };
const kept = () => ({ labels: [{ checkpoint_id: 'dock', name: 'Loading dock' }] });
const report = {
  client_id: 'new',
  at: '2027-01-12T14:00:00.000Z',
  site_id: 'tower',
  checkpoint_id: 'dock',
  category: 'hazard',
  severity: 'high',
  description: 'Ice on the ramp',
};

test('a waiting report leads the list, as a whole incident with its names', () => {
  const { items } = withWaitingReport({ items: [{ id: 'old' }] }, report, me, kept);
  expect(items).toMatchObject([
    { id: 'new', status: 'open', reporter_name: 'Nadia', checkpoint_name: 'Loading dock', lat: null },
    { id: 'old' },
  ]);
  expect(contract.getIncident.reply.parse(items[0])).toEqual(items[0]);
});

test('the server’s copy replaces it, and is not covered by it again', () => {
  const stored = { id: 'new', status: 'in_review' };
  const confirmed = withIncident(withWaitingReport({ items: [] }, report, me, kept), stored);
  expect(withWaitingReport(confirmed, report, me, kept)).toEqual({ items: [stored] });
});

test('a waiting answer ends the question about that repair, and about no later one', () => {
  const [reported] = withWaitingReport({ items: [] }, report, me, kept).items;
  const data = {
    items: [{ ...reported, work_order_id: 'second', work_order_number: 2, work_order_status: 'done' }],
  };
  const answer = { id: 'new', at: report.at, work_order_id: 'second', fixed: false };
  const answered = withWaitingAnswer(data, answer, me);
  expect([data, answered].map(({ items }) => faultStage(items[0]))).toEqual(['to_check', 'not_fixed']);
  expect(withWaitingAnswer(answered, answer, me)).toEqual(answered);
  expect(withWaitingAnswer(data, { ...answer, fixed: true }, me).items[0].status).toBe('closed');
  expect(withWaitingAnswer(data, { ...answer, work_order_id: 'first' }, me)).toEqual(data);
});
