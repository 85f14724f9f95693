import { defineTexts } from '../defineTexts';

export const auth = defineTexts({
  en: {
    prompt: 'Sign in to start your shift.',
    signIn: 'Sign in',
    mailLink: 'E-mail me a sign-in link',
    linkSent: 'We sent a link to {{email}}.',
    'link.title': 'Sign in to Keyround',
    'link.prompt': 'This link works once.',
    'link.confirm': 'Continue',
  },
  es: {
    prompt: 'Inicia sesión para empezar tu turno.',
    signIn: 'Iniciar sesión',
    mailLink: 'Envíame un enlace por correo',
    linkSent: 'Enviamos un enlace a {{email}}.',
    'link.title': 'Inicia sesión en Keyround',
    'link.prompt': 'Este enlace sirve una sola vez.',
    'link.confirm': 'Continuar',
  },
});
