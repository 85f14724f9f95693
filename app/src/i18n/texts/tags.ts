import { defineTexts } from '../defineTexts';

export const tags = defineTexts({ en: {}, es: {} });
