import { defineTexts } from '../defineTexts';

export const profile = defineTexts({
  en: { title: 'Profile', signOut: 'Sign out' },
  es: { title: 'Perfil', signOut: 'Cerrar sesión' },
});
