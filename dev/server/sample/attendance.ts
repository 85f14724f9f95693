export function sampleAttendance() {}
