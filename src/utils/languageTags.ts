interface LanguageTagParts {
  languageCode: string;
  regionCode: string | undefined;
}

const REGION_SUBTAG_PATTERN = /^([A-Z]{2}|\d{3})$/;

export function parseLanguageTag(tag: string): LanguageTagParts {
  const [languageCode = '', ...subtags] = tag.split('-');
  return { languageCode, regionCode: subtags.find((subtag) => REGION_SUBTAG_PATTERN.test(subtag)) };
}

/** Finds the variant of `tag`'s language for the same region, else its main variant, else any. */
export function findClosestLanguage(tag: string, candidates: string[]): string | undefined {
  const { languageCode, regionCode } = parseLanguageTag(tag);
  // Android's recognizer names Chinese by its spoken variety, Mandarin.
  const languageCodes = languageCode === 'zh' ? ['zh', 'cmn'] : [languageCode];
  const mainRegionCode = languageCode === 'en' ? 'US' : languageCode.toUpperCase();
  const variants = candidates.filter((candidate) =>
    languageCodes.includes(parseLanguageTag(candidate).languageCode)
  );
  return (
    variants.find((variant) => parseLanguageTag(variant).regionCode === regionCode) ??
    variants.find((variant) => parseLanguageTag(variant).regionCode === mainRegionCode) ??
    variants[0]
  );
}
