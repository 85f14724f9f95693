import { defineTexts } from '../defineTexts';

export const incidents = defineTexts({ en: {}, es: {} });
