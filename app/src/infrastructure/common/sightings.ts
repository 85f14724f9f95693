/** A code must be out of view for this long before it counts as scanned again. */
const RESCAN_GAP_MS = 2000;

/** Decoders report a code on every frame. The returned function says whether a report is a new scan. */
export function trackSightings() {
  const lastSeenMs = new Map<string, number>();
  return (text: string, nowMs = performance.now()) => {
    const previousMs = lastSeenMs.get(text) ?? -Infinity;
    lastSeenMs.set(text, nowMs);
    return nowMs - previousMs >= RESCAN_GAP_MS;
  };
}
