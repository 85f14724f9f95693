import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { currentLanguage, i18n, textsOf, type Namespace } from './i18n';

export function useLanguage() {
  // Draws the component again when the language changes.
  useTranslation('common', { i18n });
  return currentLanguage();
}

export function useTexts<Name extends Namespace>(name: Name) {
  const language = useLanguage();
  return useMemo(() => textsOf(name, language), [name, language]);
}
