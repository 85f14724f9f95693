export function sampleIncidents() {}
