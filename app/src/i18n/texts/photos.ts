import { defineTexts } from '../defineTexts';

export const photos = defineTexts({ en: {}, es: {} });
