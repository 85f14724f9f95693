/** From now on, notes the page's system notifications and whether its alarm is sounding. Gives the way to read both. */
export async function recordSignals(page) {
  await page.evaluate(() => {
    const signals = (globalThis.signals = { ringing: false, notices: [] });
    Object.assign(globalThis.HTMLAudioElement.prototype, {
      play: async () => void (signals.ringing = true),
      pause: () => void (signals.ringing = false),
    });
    globalThis.Notification = class {
      static permission = 'granted';
      constructor(title) {
        signals.notices.push(title);
        globalThis.latestNotice = this;
      }
      close() {}
    };
  });
  return () => page.evaluate(() => globalThis.signals);
}

export const tapLatestNotice = (page) => page.evaluate(() => globalThis.latestNotice.onclick());
