import { Problem } from '@keyround/core/problems/problem';

const nulls = (...fields) => Object.fromEntries(fields.map((field) => [field, null]));
const noPosition = nulls('lat', 'lng', 'accuracy_m');

/** Incidents, their photos and the SOS. */
export function fakeIncidents(site) {
  const incidents = [];
  const alerts = new Map();
  const incidentsOf = (caller) => incidents.filter(({ reporter_id }) => reporter_id === caller.id);

  return {
    getMyIncidents: ({ caller }) => ({ items: incidentsOf(caller) }),
    reportIncident({ caller, now }, input) {
      if (input.site_id !== site.id) throw new Problem('not_found');
      incidents.unshift({
        ...noPosition,
        ...nulls('run_id', 'checkpoint_id', 'checkpoint_name', 'asset_id', 'asset_name'),
        ...nulls('work_order_id', 'work_order_number', 'work_order_status'),
        location: '',
        ...input,
        id: input.client_id,
        reporter_id: caller.id,
        reporter_name: caller.name,
        received_at: now,
        status: 'open',
        flags: [],
        photo_paths: [],
        photos: [],
        reviews: [],
        thread: [],
      });
      return incidents[0];
    },
    addIncidentPhoto({ caller, file }, { id, client_id }) {
      if (!file) throw new Problem('invalid_input');
      const incident = incidentsOf(caller).find((each) => each.id === id);
      if (!incident) throw new Problem('not_found');
      const path = `${site.org_id}/incident/${id}/${incident.photos.length + 1}.jpg`;
      const photo = {
        id: client_id,
        path,
        url: `/api/v1/incidents/${id}/photos/${client_id}`,
        width: 1,
        height: 1,
      };
      incident.photo_paths.push(path);
      incident.photos.push(photo);
      return photo;
    },
    raiseAlert({ caller, now }, { client_id, at }) {
      const alert = alerts.get(caller.id) ?? {
        ...noPosition,
        ...nulls('located_at', 'safe_at', 'last_checkpoint'),
        ...nulls('ack_by', 'ack_at', 'acknowledger', 'resolved_by', 'resolved_at', 'resolver'),
        id: client_id,
        user_id: caller.id,
        sender: caller,
        site_id: site.id,
        status: 'active',
        drill: false,
        at,
        raised_at: at,
        received_at: now,
        sends: 1,
        timeline: [],
        reaches: [],
      };
      alerts.set(caller.id, alert);
      return alert;
    },
  };
}
