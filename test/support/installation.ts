function holdRegistration() {
  const workers = globalThis.navigator.serviceWorker;
  const register = workers.register.bind(workers);
  const allowed = new Promise((allow) => addEventListener('install-app', allow));
  workers.register = (...details) => allowed.then(() => register(...details));
}

/** Storing and compiling the app for use with no signal costs as much as loading it, so it waits for `installApp`. */
export const putOffInstalling = (context) =>
  context.addInitScript(`if (isSecureContext && origin !== 'null') (${holdRegistration})()`);

export async function installApp(page) {
  await page.waitForFunction(
    () => dispatchEvent(new Event('install-app')) && navigator.serviceWorker.controller,
  );
}
