import {faBookOpen} from '@fortawesome/free-solid-svg-icons/faBookOpen';
import {faFilm} from '@fortawesome/free-solid-svg-icons/faFilm';
import {faHandPointer} from '@fortawesome/free-solid-svg-icons/faHandPointer';
import {faHourglassHalf} from '@fortawesome/free-solid-svg-icons/faHourglassHalf';

/** The icon of each type of `StepLink`. */
export const linkIcons = {
  timer: faHourglassHalf,
  board: faHandPointer,
  story: faBookOpen,
  clip: faFilm,
};
