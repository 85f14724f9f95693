import { judgeRun } from '@keyround/core/patrols/judgeRun';
import { Problem } from '@keyround/core/problems/problem';
import { labelHash } from '@keyround/core/tags/labelValue';
import { randomBytes, randomUUID } from 'node:crypto';

/** Routes have no times here, so every run is an extra round. */
export function fakePatrols(site) {
  const routes = [];
  const labels = [];
  const runs = [];

  const judged = (run) => ({ ...run, ...judgeRun(run) });

  function ownRun({ caller }, id) {
    const run = runs.find((each) => each.id === id && each.guard_id === caller.id);
    if (!run) throw new Problem('not_found');
    return run;
  }

  function addRoute({ names = ['A', 'B', 'C'] } = {}) {
    const checkpoints = names.map((name) => ({
      id: randomUUID(),
      name,
      lat: site.lat,
      lng: site.lng,
      instruction: '',
      qr_value: randomBytes(16).toString('hex'),
    }));
    const route = {
      id: randomUUID(),
      site_id: site.id,
      version: 1,
      name: 'Perimeter round',
      strict_order: true,
      expected_min: 30,
      tolerance_min: 5,
      checkpoints,
      free_slots: [],
    };
    routes.push(route);
    labels.push(
      ...checkpoints.map(({ id, name, qr_value }) => ({
        hash: labelHash({ method: 'qr', value: qr_value }),
        checkpoint_id: id,
        name,
      })),
    );
    return { route, checkpoints };
  }

  const handlers = {
    getMyPatrols: ({ caller }) => ({
      routes,
      labels,
      runs: runs.filter(({ guard_id }) => guard_id === caller.id).map(judged),
    }),
    getRun: (ctx, { id }) => judged(ownRun(ctx, id)),
    startRun({ caller }, { client_id, route_id, at }) {
      const route = routes.find(({ id }) => id === route_id);
      if (!route) throw new Problem('not_found');
      runs.unshift({
        id: client_id,
        client_id,
        site_id: site.id,
        route,
        route_id,
        route_name: route.name,
        guard_id: caller.id,
        guard_name: caller.name,
        scheduled_at: null,
        started_at: at,
        finished_at: null,
        closed_at: null,
        checkpoint_count: route.checkpoints.length,
        flags: [],
        scans: [],
        skips: [],
      });
      return judged(runs[0]);
    },
    scanCheckpoint(ctx, input) {
      const run = ownRun(ctx, input.id);
      const checkpoint = run.route.checkpoints.find(({ qr_value }) => qr_value === input.value);
      if (!checkpoint) throw new Problem('not_on_route');
      if (run.finished_at && run.finished_at < input.at) throw new Problem('run_finished');
      run.scans.push({
        lat: null,
        lng: null,
        accuracy_m: null,
        mocked: false,
        ...input,
        id: input.client_id,
        run_id: run.id,
        checkpoint_id: checkpoint.id,
        received_at: ctx.now,
        flags: [],
      });
      return judged(run).scans.find(({ checkpoint_id }) => checkpoint_id === checkpoint.id);
    },
    finishRun(ctx, { id, at }) {
      const run = ownRun(ctx, id);
      run.finished_at ??= at;
      return judged(run);
    },
  };

  return { addRoute, handlers };
}
