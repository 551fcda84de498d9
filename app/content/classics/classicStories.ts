import type {Story} from '../../domain/records';
import {APPOINTMENT_STORIES} from './appointmentStories';
import {CELEBRATION_STORIES} from './celebrationStories';
import {CHANGE_STORIES} from './changeStories';
import {COMFORT_STORIES} from './comfortStories';

export const CLASSIC_STORIES: Story[] = [
  ...APPOINTMENT_STORIES,
  ...CHANGE_STORIES,
  ...COMFORT_STORIES,
  ...CELEBRATION_STORIES,
];
