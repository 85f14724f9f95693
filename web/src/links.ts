import type { Links } from '@keyround/app/src/domain/links';

/** A mailed token must not stay in the history, a bookmark or a screenshot. */
function takeAddress() {
  const { href, hash, pathname } = window.location;
  if (pathname === '/link' && hash) window.history.replaceState(window.history.state, '', pathname);
  return href;
}

export const links: Links = {
  first: () => Promise.resolve(takeAddress()),
  // A second link differs from the first only after `#`, so it loads no new page.
  watch: (listener) =>
    window.addEventListener('hashchange', ({ newURL }) => {
      takeAddress();
      listener(newURL);
    }),
};
