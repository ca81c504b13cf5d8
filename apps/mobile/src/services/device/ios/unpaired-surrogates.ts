/** Swift rejects a whole JSON document that holds an unpaired surrogate, such as half of a truncated emoji. */
export function removeUnpairedSurrogates(text: string): string {
  return text.replace(/[\uD800-\uDFFF]/gu, '');
}
