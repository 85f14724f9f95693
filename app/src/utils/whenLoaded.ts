const RETRY_MS = 5000;

/** Fetches a split-off part of the app, again and again until it arrives. */
export function whenLoaded<Part>(load: () => Promise<Part>): Promise<Part> {
  return load().catch(async (error: unknown) => {
    console.warn(error);
    await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
    return whenLoaded(load);
  });
}
