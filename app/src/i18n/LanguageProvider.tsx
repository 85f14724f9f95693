import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { i18n } from './i18n';
import { LanguageContext } from './useTexts';

/** Follows the language for the whole app: `useTranslation` is too slow to call in every row. */
export function LanguageProvider({ children }: { children: ReactNode }) {
  const { language } = useTranslation('common', { i18n }).i18n;
  return <LanguageContext value={language}>{children}</LanguageContext>;
}
