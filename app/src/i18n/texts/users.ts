import { defineTexts } from '../defineTexts';

export const users = defineTexts({ en: {}, es: {} });
