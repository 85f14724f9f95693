import { defineTexts } from '../defineTexts';

export const patrols = defineTexts({ en: {}, es: {} });
