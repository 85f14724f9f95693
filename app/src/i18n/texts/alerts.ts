import { defineTexts } from '../defineTexts';

export const alerts = defineTexts({ en: {}, es: {} });
