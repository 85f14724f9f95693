export function sampleAlerts() {}
