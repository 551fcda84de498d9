import type {Illustration} from './illustration';

export const illustrations: Illustration[] = [];
