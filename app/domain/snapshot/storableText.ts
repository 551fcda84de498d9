/**
 * U+0000 and lone surrogates. SQLite bindings truncate text at the first, and
 * UTF-8 cannot encode the second.
 */
const UNSTORABLE_PATTERN = /[\0\ud800-\udfff]/gu;

/** Replaces each character that SQLite cannot store with U+FFFD. */
export function toStorableText(text: string): string {
  return text.replace(UNSTORABLE_PATTERN, '\ufffd');
}
