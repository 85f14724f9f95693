// Every namespace, one to a line. The name exported here is the one that `useTexts` takes.
export { common } from './texts/common';
export { device } from './texts/device';
export { shell } from './texts/shell';
export { auth } from './texts/auth';
export { organizations } from './texts/organizations';
export { profile } from './texts/profile';
export { sites } from './texts/sites';
