import type { Language } from '@keyround/core/values/language';
import type { Clock } from '@keyround/core/values/time';
import { useDevice } from '../domain/device';
import { cached } from '../utils/cached';
import { numberFormats } from './numberFormats';
import { timeFormats } from './timeFormats';
import { useLanguage } from './useTexts';

const formatsOn = cached((clock: Clock) =>
  cached((language: Language) => ({ ...timeFormats(language, clock), ...numberFormats(language) })),
);

/** Dates, times, numbers and money in the reader's language. */
export const useFormat = () => formatsOn(useDevice().clock)(useLanguage());

export type Format = ReturnType<typeof useFormat>;
