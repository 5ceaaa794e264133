// An import would evaluate every language at launch; a require in a function defers it.

// These types cover the fields that are read without validation. methodPassages.test.ts checks them.

/** Texts by recipe id. `method` has one array of passages per line. */
type CategoryTexts = Record<string, { method: string[][] }>;

interface TextFiles {
  extraNames: unknown;
  categories: CategoryTexts[];
}

interface Formula {
  id: string;
  /** The stage of each passage in `method`, for all languages. */
  methodStages: unknown[][];
}

/** Returns one array of formulas per category, in the order in which categories interleave. */
export function loadFormulaFiles(): Formula[][] {
  return [
    require<Formula[]>('./formulas/country.json'),
    require<Formula[]>('./formulas/focaccia.json'),
    require<Formula[]>('./formulas/rye.json'),
    require<Formula[]>('./formulas/baguette.json'),
    require<Formula[]>('./formulas/seasonal.json'),
  ];
}

/** Metro resolves only literal paths, so each language lists its files. */
export const TEXT_FILE_LOADERS = {
  en: (): TextFiles => ({
    extraNames: require('./en/extraNames.json'),
    categories: [
      require<CategoryTexts>('./en/country.json'),
      require<CategoryTexts>('./en/focaccia.json'),
      require<CategoryTexts>('./en/rye.json'),
      require<CategoryTexts>('./en/baguette.json'),
      require<CategoryTexts>('./en/seasonal.json'),
    ],
  }),
  'zh-Hans': (): TextFiles => ({
    extraNames: require('./zh-Hans/extraNames.json'),
    categories: [
      require<CategoryTexts>('./zh-Hans/country.json'),
      require<CategoryTexts>('./zh-Hans/focaccia.json'),
      require<CategoryTexts>('./zh-Hans/rye.json'),
      require<CategoryTexts>('./zh-Hans/baguette.json'),
      require<CategoryTexts>('./zh-Hans/seasonal.json'),
    ],
  }),
  'zh-Hant': (): TextFiles => ({
    extraNames: require('./zh-Hant/extraNames.json'),
    categories: [
      require<CategoryTexts>('./zh-Hant/country.json'),
      require<CategoryTexts>('./zh-Hant/focaccia.json'),
      require<CategoryTexts>('./zh-Hant/rye.json'),
      require<CategoryTexts>('./zh-Hant/baguette.json'),
      require<CategoryTexts>('./zh-Hant/seasonal.json'),
    ],
  }),
};
