import type {Schedule} from '../../domain/records';

export const SCHEDULE_TEMPLATES: Schedule[] = [];
