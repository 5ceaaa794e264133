// An import would evaluate every language at launch; a require in a function defers it.

interface TextFiles {
  extraNames: unknown;
  categories: unknown[];
}

/** Returns one array of formulas per category, in the order in which categories interleave. */
export function loadFormulaFiles(): unknown[] {
  return [
    require('./formulas/country.json'),
    require('./formulas/focaccia.json'),
    require('./formulas/rye.json'),
    require('./formulas/baguette.json'),
    require('./formulas/seasonal.json'),
  ];
}

/** Metro resolves only literal paths, so each language lists its files. */
export const TEXT_FILE_LOADERS = {
  en: (): TextFiles => ({
    extraNames: require('./en/extraNames.json'),
    categories: [
      require('./en/country.json'),
      require('./en/focaccia.json'),
      require('./en/rye.json'),
      require('./en/baguette.json'),
      require('./en/seasonal.json'),
    ],
  }),
  'zh-Hans': (): TextFiles => ({
    extraNames: require('./zh-Hans/extraNames.json'),
    categories: [
      require('./zh-Hans/country.json'),
      require('./zh-Hans/focaccia.json'),
      require('./zh-Hans/rye.json'),
      require('./zh-Hans/baguette.json'),
      require('./zh-Hans/seasonal.json'),
    ],
  }),
  'zh-Hant': (): TextFiles => ({
    extraNames: require('./zh-Hant/extraNames.json'),
    categories: [
      require('./zh-Hant/country.json'),
      require('./zh-Hant/focaccia.json'),
      require('./zh-Hant/rye.json'),
      require('./zh-Hant/baguette.json'),
      require('./zh-Hant/seasonal.json'),
    ],
  }),
};
