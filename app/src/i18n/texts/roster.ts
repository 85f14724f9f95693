import { defineTexts } from '../defineTexts';

export const roster = defineTexts({ en: {}, es: {} });
