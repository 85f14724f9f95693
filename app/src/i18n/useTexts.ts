import { createContext, useContext, useMemo } from 'react';
import { currentLanguage, textsOf, type Namespace } from './i18n';

export const LanguageContext = createContext('');

export function useLanguage() {
  // Draws the component again when the language changes.
  useContext(LanguageContext);
  return currentLanguage();
}

export function useTexts<Name extends Namespace>(name: Name) {
  const language = useLanguage();
  return useMemo(() => textsOf(name, language), [name, language]);
}
