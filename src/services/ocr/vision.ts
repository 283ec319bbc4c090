import { LANGUAGES, type Language } from '@/model/language';
import { isWrittenInLatin } from '@/rules/text/scripts';

/** Vision's tags vary with the version of iOS, and some are its own invention, so it is asked. */
function tagsOf(language: Language, supportedTags: string[]): string[] {
  return supportedTags.filter((tag) => tag.split('-')[0] === language);
}

export function visionLanguages(supportedTags: string[]): Language[] {
  return LANGUAGES.filter((language) => tagsOf(language, supportedTags).length > 0);
}

/** Vision picks its model by the first tag. Those for other scripts read Latin too, so they lead. */
export function visionTags(languages: Language[], supportedTags: string[]): string[] {
  const ordered = [
    ...languages.filter((language) => !isWrittenInLatin(language)),
    ...languages.filter((language) => isWrittenInLatin(language) && language !== 'en'),
    ...languages.filter((language) => language === 'en'),
  ];
  return ordered.flatMap((language) => tagsOf(language, supportedTags));
}
