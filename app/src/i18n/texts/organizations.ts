import { defineTexts } from '../defineTexts';

export const organizations = defineTexts({
  en: {
    'setup.title': 'Your organization',
    'setup.prompt': 'Step 1 of 2',
    'setup.create': 'Create organization',
    name: 'Organization name',
  },
  es: {
    'setup.title': 'Tu organización',
    'setup.prompt': 'Paso 1 de 2',
    'setup.create': 'Crear organización',
    name: 'Nombre de la organización',
  },
});
