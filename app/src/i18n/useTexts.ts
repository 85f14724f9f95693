import { createContext, useContext } from 'react';
import { currentLanguage, textsOf, type Namespace } from './i18n';

export const LanguageContext = createContext('');

export function useLanguage() {
  // Draws the component again when the language changes.
  useContext(LanguageContext);
  return currentLanguage();
}

export const useTexts = <Name extends Namespace>(name: Name) => textsOf(name, useLanguage());
