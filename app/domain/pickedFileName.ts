import {MAX_NAME_LENGTH} from '../constants/limits';
import {truncateText} from './text';

/** Cameras and pickers number their files, or call them all the same. */
const GENERATED_NAME =
  /\d{3}|^(image|img|photo|picture|video|movie|screenshot|download|untitled)[\s\d()]*$/i;

/** Turns `our-car.jpg` into "Our car". Returns null for a name that no person chose. */
export function deriveNameFromFile(fileName: string | null): string | null {
  const words = (fileName ?? '')
    .replace(/\.[^.]*$/, '')
    .replace(/[\s_-]+/g, ' ')
    .trim();
  if (words === '' || GENERATED_NAME.test(words)) {
    return null;
  }
  return truncateText(
    words.charAt(0).toUpperCase() + words.slice(1),
    MAX_NAME_LENGTH,
  );
}
