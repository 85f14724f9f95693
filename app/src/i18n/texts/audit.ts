import { defineTexts } from '../defineTexts';

export const audit = defineTexts({ en: {}, es: {} });
