import type {Story} from '../../domain/records';

export const CLASSIC_STORIES: Story[] = [];
