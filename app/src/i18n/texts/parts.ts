import { defineTexts } from '../defineTexts';

export const parts = defineTexts({ en: {}, es: {} });
