import { defineTexts } from '../defineTexts';

export const checkpoints = defineTexts({ en: {}, es: {} });
