import { defineTexts } from '../defineTexts';

export const sync = defineTexts({ en: {}, es: {} });
