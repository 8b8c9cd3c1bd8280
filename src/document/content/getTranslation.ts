import type { DocumentLanguage } from '../../domain/resume/resumeSchema';
import { english } from './translations/english';
import { french } from './translations/french';
import { german } from './translations/german';
import { portuguese } from './translations/portuguese';
import { spanish } from './translations/spanish';
import type { Translation } from './translations/translation';

const TRANSLATION_BY_LANGUAGE = { en: english, de: german, fr: french, es: spanish, pt: portuguese };

export function getTranslation(language: DocumentLanguage): Translation {
  return TRANSLATION_BY_LANGUAGE[language];
}
