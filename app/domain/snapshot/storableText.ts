const SURROGATE_PAIR_OR_UNSTORABLE =
  /[\ud800-\udbff][\udc00-\udfff]|[\0\ud800-\udfff]/g;

/**
 * Replaces U+0000 and lone surrogates with U+FFFD. SQLite bindings may truncate
 * text at the first, and UTF-8 cannot encode the second.
 */
export function toStorableText(text: string): string {
  return text.replace(SURROGATE_PAIR_OR_UNSTORABLE, match =>
    match.length === 2 ? match : '\ufffd',
  );
}
