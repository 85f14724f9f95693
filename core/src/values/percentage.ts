/** Null where nothing was due, which is neither 0% nor 100%. */
export const percentage = (part: number, whole: number) => (whole === 0 ? null : (100 * part) / whole);
