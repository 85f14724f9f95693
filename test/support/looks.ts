import { SAMPLE_DAYS } from '@keyround/dev/server/sample/sample';
import { byDepth } from './depth';

// Neighbours differ in one thing, since each change draws every open screen again.
const IN_TURN = ['320-dark', '320-light', '390-light', '1440-light', '1440-dark', '390-dark'];
const STATES_IN_EACH = 10;
/** A quick tour shows every screen full, and only these in their other states. */
const IN_EVERY_STATE = { technician: ['Today', 'WorkOrders', 'NewWorkOrder', 'Inbox'] };
const SPANISH_READERS = ['supervisor', 'technician', 'visitor'];
const LOCALES = { en: 'en-GB', es: 'es-ES' };

const sizeAndTheme = (name) => {
  const [width, colorScheme] = name.split('-');
  return { viewport: { width: Number(width), height: 844 }, colorScheme };
};

function oneLook(name) {
  if (!/^\d+-(light|dark)-(en|es)$/.test(name))
    throw new Error(`A look is written as 320-dark-es, not ${name}.`);
  return {
    name,
    checksFit: true,
    routineDays: 14,
    showsEveryState: () => true,
    languageOf: () => name.slice(-2),
    at: () => name.slice(0, -3),
  };
}

const everyLookInTurn = {
  name: 'each look in turn',
  checksFit: false,
  routineDays: byDepth({ quick: 3, thorough: SAMPLE_DAYS }),
  showsEveryState: (role, { name }) =>
    byDepth({ quick: IN_EVERY_STATE[role]?.includes(name), thorough: true }),
  languageOf: (role) => (SPANISH_READERS.includes(role) ? 'es' : 'en'),
  at: (turn) => IN_TURN[Math.floor(turn / STATES_IN_EACH) % IN_TURN.length],
};

const { LOOKS } = process.env;
const named = LOOKS === 'all' ? IN_TURN.flatMap((each) => [`${each}-en`, `${each}-es`]) : LOOKS?.split(',');

/** `LOOKS=all` or `LOOKS=320-dark-es,1440-light-en` shows every state in each of those. Otherwise they take turns. */
export const looks = named?.map(oneLook) ?? [everyLookInTurn];

/** Gives a way to open devices whose `nextLook` sets the width and theme for one more state. */
export function devicesIn(look, openApp) {
  let turn = 0;
  return async (role, person, path = '/') => {
    const language = look.languageOf(role);
    let worn = look.at(turn);
    const page = await openApp(person, { path, locale: LOCALES[language], ...sizeAndTheme(worn) });
    await page.getByRole('main').waitFor();
    return {
      page,
      role,
      language,
      checksFit: look.checksFit,
      lookName: () => `${worn}-${language}`,
      async nextLook() {
        const next = look.at(turn++);
        if (next === worn) return;
        const { viewport, colorScheme } = sizeAndTheme((worn = next));
        await page.setViewportSize(viewport);
        await page.emulateMedia({ colorScheme });
      },
    };
  };
}
