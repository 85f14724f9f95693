export function samplePmPlans() {}
