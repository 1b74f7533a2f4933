import escapeHtml from 'escape-html';

/** Markup that is safe to send. Only the `html` template tag creates it. */
export interface Html {
  readonly markup: string;
}

type HtmlValue = Html | Html[] | string | number | false | null | undefined;

function toMarkup(value: HtmlValue): string {
  if (typeof value === 'string' || typeof value === 'number') {
    return escapeHtml(String(value));
  }
  if (Array.isArray(value)) {
    return value.map(toMarkup).join('');
  }
  return value ? value.markup : '';
}

/** A template tag that escapes every interpolated string. */
export function html(
  strings: TemplateStringsArray,
  ...values: HtmlValue[]
): Html {
  return {markup: String.raw({raw: strings}, ...values.map(toMarkup))};
}
