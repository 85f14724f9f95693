import { defineTexts } from '../defineTexts';

export const shell = defineTexts({
  en: { 'tab.work': 'Work', 'tab.team': 'Team', 'tab.security': 'Security' },
  es: { 'tab.work': 'Trabajo', 'tab.team': 'Equipo', 'tab.security': 'Seguridad' },
});
