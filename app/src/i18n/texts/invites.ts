import { defineTexts } from '../defineTexts';

export const invites = defineTexts({ en: {}, es: {} });
