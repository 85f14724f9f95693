/** Long enough for the first screen to have the connection and the processor to itself. */
const HEAD_START_MS = 300;

let reportShown: () => void;

/** Resolves when it is time to fetch the parts of the app that the first screen does without. */
export const afterFirstScreen = new Promise<void>((resolve) => {
  reportShown = () => void setTimeout(resolve, HEAD_START_MS);
});

export const noteScreenShown = () => reportShown();
