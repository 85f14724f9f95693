export const incidentCategories = ['incident', 'hazard', 'maintenance'] as const;
export const severities = ['low', 'medium', 'high', 'critical'] as const;
export const incidentStatuses = ['open', 'in_review', 'closed'] as const;

export type IncidentCategory = (typeof incidentCategories)[number];
export type Severity = (typeof severities)[number];
export type IncidentStatus = (typeof incidentStatuses)[number];

/** These notify the site's managers at once. */
export const isSerious = (severity: Severity) => severity === 'high' || severity === 'critical';

/** Hazards and faults can become work orders. */
export const isRepairable = (category: IncidentCategory) => category !== 'incident';

export const priorityFor = (severity: Severity) => (severity === 'critical' ? 'urgent' : severity);
