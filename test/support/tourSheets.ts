/** The buttons that open a sheet or a question, by who is on which screen. */
// prettier-ignore
export const sheetOpeners = {
  admin: {
    SiteEditor: ['sites:archive'],
    OrganizationEditor: ['sites:timeZone'],
    Invites: ['lena.fischer'],
    Part: ['parts:adjust'],
    Audit: ['Perimeter round'],
    Profile: ['profile:language'],
    Transfer: ['transfer:list.assets'],
    Asset: ['tags:bindNfc', 'tags:replace'],
    NewCheckpoint: ['tags:fields.scan'],
    NewRoute: ['patrolRoutes:times.add'],
    RequestSettings: ['requests:category.add'],
  },
  supervisor: {
    WorkOrders: ['common:dates'],
    WorkOrder: ['workOrders:reassign', 'workOrders:correctLabour', 'workOrders:to.cancelled'],
    Request: ['requests:convert', 'requests:attach', 'requests:reject'],
    NewPmPlan: ['checklists:step.add'],
    PmPlan: ['pmPlans:archive'],
    Stay: ['attendance:edit.correct', 'attendance:edit.cancel'],
    Roster: ['roster:assign', 'roster:copy', 'Nadia Greene,'],
    ShiftTemplates: ['roster:template.new'],
    Leave: ['roster:leave.record'],
    ShiftGap: ['Lucía Paredes'],
    Attendance: ['Jonas Weber'],
    Timesheets: ['timesheets:period.dates'],
    Checkpoints: ['tags:printLabels'],
    Incident: ['incidents:do.note'],
    RollCall: ['rollCall:start'],
    SiteNotes: ['handover:standing.new'],
  },
  guard: {
    Walk: ['walking:skip', 'walking:finish'],
    ReportIncident: ['photos:take'],
    SiteNotes: ['handover:leave'],
  },
  technician: {
    WorkOrder: [
      'workOrders:markDone', 'workOrders:to.on_hold', 'workOrders:addPart', 'workOrders:returnPart',
      'workOrders:addHours', 'workOrders:addComment',
    ],
    NewWorkOrder: ['assets:scan'],
  },
  visitor: {
    PrivateLink: ['requests:edit', 'requests:withdraw'],
  },
  occupant: {
    Account: ['profile:signOutEverywhere', 'profile:deleteAccount'],
  },
};
