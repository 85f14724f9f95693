import { defineTexts } from '../defineTexts';

export const assets = defineTexts({ en: {}, es: {} });
