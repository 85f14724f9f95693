import type { ProblemEntries } from './entry';

export const fieldProblems = {
  required: { status: 400, en: 'This is required.', es: 'Este dato es obligatorio.' },
  invalid_value: { status: 400, en: 'This value is not valid.', es: 'Este valor no es válido.' },
  invalid_choice: { status: 400, en: 'Choose one of: {choices}.', es: 'Elige una opción: {choices}.' },
  invalid_number: { status: 400, en: 'Enter a number.', es: 'Escribe un número.' },
  invalid_whole_number: { status: 400, en: 'Enter a whole number.', es: 'Escribe un número entero.' },
  invalid_email: {
    status: 400,
    en: 'Enter an e-mail address like name@example.com.',
    es: 'Escribe un correo como nombre@ejemplo.com.',
  },
  invalid_phone: {
    status: 400,
    en: 'Enter a phone number like +1 212 555 0100.',
    es: 'Escribe un teléfono como +34 912 345 678.',
  },
  invalid_date: {
    status: 400,
    en: 'Enter a real date, as YYYY-MM-DD.',
    es: 'Escribe una fecha real, como AAAA-MM-DD.',
  },
  invalid_time: { status: 400, en: 'Enter a time as HH:MM.', es: 'Escribe una hora como HH:MM.' },
  invalid_instant: {
    status: 400,
    en: 'Enter an ISO 8601 time with its offset.',
    es: 'Escribe una hora ISO 8601 con su desfase.',
  },
  invalid_time_zone: {
    status: 400,
    en: 'Choose a time zone such as Europe/Madrid.',
    es: 'Elige una zona horaria como Europe/Madrid.',
  },
  invalid_characters: {
    status: 400,
    en: 'This holds characters that cannot be stored.',
    es: 'Contiene caracteres que no se pueden guardar.',
  },
  too_many_decimals: {
    status: 400,
    en: 'Use at most {limit} decimal places.',
    es: 'Usa como máximo {limit} decimales.',
  },
  too_short: { status: 400, en: 'Use at least {limit} characters.', es: 'Usa al menos {limit} caracteres.' },
  too_long: { status: 400, en: 'Use at most {limit} characters.', es: 'Usa como máximo {limit} caracteres.' },
  too_few: { status: 400, en: 'Choose at least {limit}.', es: 'Elige al menos {limit}.' },
  too_many: { status: 400, en: 'Choose at most {limit}.', es: 'Elige como máximo {limit}.' },
  too_low: { status: 400, en: 'Enter {limit} or more.', es: 'Escribe {limit} o más.' },
  too_high: { status: 400, en: 'Enter {limit} or less.', es: 'Escribe {limit} o menos.' },
} satisfies ProblemEntries;
