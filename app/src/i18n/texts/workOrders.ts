import { defineTexts } from '../defineTexts';

export const workOrders = defineTexts({ en: {}, es: {} });
