import { languages, type Translated } from '@keyround/core/values/language';

const ownNames: Translated = { en: 'English', es: 'Español' };

/** Each language under its own name, so that someone who cannot read the present one finds theirs. */
export const languageOptions = languages.map((value) => ({ value, label: ownNames[value] }));
