export function sampleRoster() {}
