/** Markup that is already escaped. */
export interface Html {
  markup: string;
}

/** `false`, `null` and `undefined` render nothing. */
export type HtmlValue = Html | string | number | false | null | undefined | readonly HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value === false || value === null || value === undefined) return '';
  if (typeof value === 'object') {
    return 'markup' in value ? value.markup : value.map(renderValue).join('');
  }
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated string, for text and for quoted attributes. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return {
    markup: literals.map((literal, index) => literal + renderValue(values[index])).join(''),
  };
}
