/** With THOROUGH=1, as in .ci/run, the same tests try more cases. */
export const isThorough = Boolean(process.env.THOROUGH);

export const byDepth = ({ quick, thorough }) => (isThorough ? thorough : quick);
