import type { en } from './en/catalogue';

type Catalogue = typeof en;

// Chinese has one plural category, so its catalogues have the `_other` keys only.
type WithoutSingularKeys<Section> = {
  [Key in keyof Section as Key extends `${string}_one` ? never : Key]: Section[Key] extends string
    ? string
    : WithoutSingularKeys<Section[Key]>;
};

/** The type of a translated section: a missing or unknown key fails the type check. */
export type Translation<Name extends keyof Catalogue> = WithoutSingularKeys<Catalogue[Name]>;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Catalogue };
  }
}
