import type {Illustration} from '../illustrations/illustration';

/** The pictures of the classic stories' pages. */
export const storyScenes: Illustration[] = [];
