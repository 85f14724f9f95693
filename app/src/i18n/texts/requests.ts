import { defineTexts } from '../defineTexts';

export const requests = defineTexts({ en: {}, es: {} });
