import { defineTexts } from '../defineTexts';

export const search = defineTexts({
  en: {
    placeholder: 'Search assets, work orders and people',
    'prompt.title': 'What are you looking for?',
    'prompt.message': 'Type a name, an asset’s code or serial, or an order’s title or number.',
  },
  es: {
    placeholder: 'Activos, órdenes, personas',
    'prompt.title': '¿Qué buscas?',
    'prompt.message':
      'Escribe un nombre, el código o la serie de un activo, o el título o el número de una orden.',
  },
});
