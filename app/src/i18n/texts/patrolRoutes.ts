import { defineTexts } from '../defineTexts';

export const patrolRoutes = defineTexts({ en: {}, es: {} });
