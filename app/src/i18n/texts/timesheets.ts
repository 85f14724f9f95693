import { defineTexts } from '../defineTexts';

export const timesheets = defineTexts({ en: {}, es: {} });
