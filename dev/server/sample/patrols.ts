export function samplePatrols() {}
