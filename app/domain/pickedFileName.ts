import {MAX_NAME_LENGTH} from '../constants/limits';
import {truncateText} from './text';

/** A counter, a timestamp, or the first two groups of a UUID. */
const SERIAL_NUMBER = /\d{3}|[\da-f]{8} [\da-f]{4}/i;
const GENERIC_NAME =
  /^(image|img|photo|picture|video|movie|screenshot|download|untitled)?[\s\d()]*$/i;

/** Turns `our-car.jpg` into "Our car". Returns null for a name that no person chose. */
export function deriveNameFromFile(fileName: string | null): string | null {
  const words = (fileName ?? '')
    .replace(/\.[^.]*$/, '')
    .replace(/[\s_-]+/g, ' ')
    .trim();
  if (SERIAL_NUMBER.test(words) || GENERIC_NAME.test(words)) {
    return null;
  }
  return truncateText(
    words.charAt(0).toUpperCase() + words.slice(1),
    MAX_NAME_LENGTH,
  );
}
