import { Problem } from '@keyround/core/problems/problem';

/** Between `begin` and `end`, the server answers each of this page's reads with its error 500. */
export async function prepareOutage(page, language) {
  const unanswered = new Set();
  let isOn = false;
  await page.route('**/api/v1/**', (route, request) => {
    const fails = isOn && request.method() === 'GET' && request.resourceType() !== 'image';
    unanswered[fails ? 'add' : 'delete'](request.url());
    return fails
      ? route.fulfill({ status: 500, json: { error: new Problem('internal').body(language) } })
      : route.continue();
  });
  return {
    /** The reads that failed, and have not been sent again. */
    unanswered,
    begin() {
      unanswered.clear();
      isOn = true;
    },
    end: () => void (isOn = false),
  };
}
