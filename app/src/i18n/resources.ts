// Every namespace, one to a line. The name exported here is the one that `useTexts` takes.
export { common } from './texts/common';
export { device } from './texts/device';
