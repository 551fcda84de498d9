/** The form in which a tag name is stored and shown. */
export function cleanTagName(name: string): string {
  return name.trim().replace(/\s+/g, ' ').normalize('NFC');
}

/**
 * The identity of a tag. Uppercasing first folds the letters that have several
 * lowercase forms, such as `ß` and `ss`.
 */
export function toTagKey(name: string): string {
  return cleanTagName(name).toUpperCase().toLowerCase().normalize('NFC');
}
