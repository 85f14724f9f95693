import { defineTexts } from '../defineTexts';

export const attendance = defineTexts({ en: {}, es: {} });
