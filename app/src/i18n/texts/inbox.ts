import { defineTexts } from '../defineTexts';

export const inbox = defineTexts({ en: {}, es: {} });
