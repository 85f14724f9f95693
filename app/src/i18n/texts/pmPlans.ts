import { defineTexts } from '../defineTexts';

export const pmPlans = defineTexts({ en: {}, es: {} });
