import type { ProblemEntries } from '../problems/entry';

export const photoProblems = {
  not_an_image: {
    status: 422,
    en: 'That file could not be read as a photo. Send a JPEG, PNG or WebP.',
    es: 'No se pudo leer ese archivo como foto. Envía un JPEG, PNG o WebP.',
  },
  too_many_pixels: {
    status: 413,
    en: 'That photo has more than {limit} megapixels.',
    es: 'Esa foto tiene más de {limit} megapíxeles.',
  },
  too_many_photos: {
    status: 422,
    en: 'This already has {limit} photos, the most that it can hold.',
    es: 'Ya tiene {limit} fotos, el máximo que admite.',
  },
} satisfies ProblemEntries;
