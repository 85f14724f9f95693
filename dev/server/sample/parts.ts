export function sampleParts() {}
