/** What lies on a device outlives the release that wrote it, so each value names its format. */
export const pack = (format: number, value: unknown) => JSON.stringify({ format, value });

/** Gives nothing for a value that is absent, damaged or of another format. */
export function unpack<Value>(format: number, text: string | null) {
  try {
    const stored = JSON.parse(text ?? 'null') as { format?: number; value: Value } | null;
    return stored?.format === format ? stored.value : undefined;
  } catch {
    return undefined;
  }
}
