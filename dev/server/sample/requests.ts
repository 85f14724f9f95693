export function sampleRequests() {}
