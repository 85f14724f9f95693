/** `America/New_York` as people read it. */
export const zoneName = (timeZone: string) => timeZone.replaceAll('_', ' ');
