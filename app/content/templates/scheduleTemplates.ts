import {MAX_STEPS_PER_SCREEN} from '../../constants/limits';
import type {Schedule, ScheduleFormat, StepLink} from '../../domain/records';
import {
  BUNDLED_UPDATED_AT,
  buildEntries,
  type EntrySource,
} from '../bundledEntries';

function defineSchedule(
  id: string,
  title: string,
  defaultFormat: ScheduleFormat,
  steps: EntrySource[],
): Schedule {
  return {
    id,
    kind: 'schedule',
    title,
    learnerId: null,
    defaultFormat,
    stepsPerScreen: MAX_STEPS_PER_SCREEN,
    resetsDaily: true,
    entries: buildEntries(id, steps),
    updatedAt: BUNDLED_UPDATED_AT,
  };
}

function linkTimer(durationSec: number): StepLink {
  return {type: 'timer', durationSec};
}

function linkBoard(targetId: string): StepLink {
  return {type: 'board', targetId};
}

export const SCHEDULE_TEMPLATES: Schedule[] = [
  defineSchedule('template-morning', 'Morning routine', 'review', [
    ['wake-up', 'Wake up'],
    ['sit-on-toilet', 'Toilet'],
    ['get-dressed', 'Get dressed'],
    ['breakfast', 'Breakfast'],
    ['brush-teeth', 'Brush teeth', linkTimer(2 * 60)],
    ['put-on-shoes', 'Shoes on'],
  ]),
  defineSchedule('template-bedtime', 'Bedtime', 'review', [
    ['bath', 'Bath'],
    ['pajamas', 'Pajamas on'],
    ['brush-teeth', 'Brush teeth', linkTimer(2 * 60)],
    ['sit-on-toilet', 'Toilet'],
    ['story-time', 'Story', linkTimer(10 * 60)],
    ['sleep', 'Sleep'],
  ]),
  defineSchedule('template-washing-hands', 'Washing hands', 'presentation', [
    ['turn-on-water', 'Water on'],
    ['soap', 'Soap'],
    ['wash-hands', 'Rub hands', linkTimer(20)],
    ['rinse-hands', 'Rinse'],
    ['turn-off-water', 'Water off'],
    ['dry-hands', 'Dry hands'],
  ]),
  defineSchedule('template-toilet', 'Using the toilet', 'presentation', [
    ['pants-down', 'Pants down'],
    ['sit-on-toilet', 'Sit on the toilet'],
    ['wipe', 'Wipe'],
    ['pants-up', 'Pants up'],
    ['flush-toilet', 'Flush'],
    ['wash-hands', 'Wash hands', linkTimer(20)],
  ]),
  defineSchedule('template-brushing-teeth', 'Brushing teeth', 'presentation', [
    ['toothbrush', 'Get toothbrush'],
    ['put-on-toothpaste', 'Toothpaste on'],
    ['brush-teeth', 'Brush', linkTimer(2 * 60)],
    ['rinse-mouth', 'Spit'],
    ['finished', 'All done'],
  ]),
  defineSchedule('template-bath-time', 'Bath time', 'presentation', [
    ['undress', 'Clothes off'],
    ['bath', 'Get in the bath'],
    ['wash-face', 'Wash face'],
    ['wash-hair', 'Wash hair'],
    ['dry-off', 'Dry off'],
    ['pajamas', 'Pajamas on'],
  ]),
  defineSchedule('template-leaving-home', 'Leaving for school', 'review', [
    ['lunch-box', 'Get lunch box'],
    ['pack-bag', 'Pack bag'],
    ['put-on-shoes', 'Shoes on'],
    ['put-on-coat', 'Coat on'],
    ['goodbye', 'Say goodbye'],
    ['go-to-school', 'Go to school'],
  ]),
  defineSchedule('template-school-day', 'School day', 'review', [
    ['hang-up-coat', 'Hang up coat'],
    ['circle-time', 'Circle time'],
    ['read', 'Reading'],
    ['snack', 'Snack', linkBoard('board-snack')],
    ['math', 'Math'],
    ['playground', 'Recess', linkBoard('board-outside')],
    ['lunch', 'Lunch'],
    ['take-a-break', 'Break', linkBoard('board-break')],
    ['art', 'Art'],
    ['music', 'Music'],
    ['pack-bag', 'Pack bag'],
    ['home', 'Go home'],
  ]),
  defineSchedule('template-after-school', 'After school', 'review', [
    ['hang-up-coat', 'Hang up coat'],
    ['snack', 'Snack', linkBoard('board-snack')],
    ['take-a-break', 'Rest', linkTimer(20 * 60)],
    ['homework', 'Homework', linkTimer(10 * 60)],
    ['play', 'Play', linkBoard('board-play')],
    ['dinner', 'Dinner'],
  ]),
  defineSchedule('template-store', 'Going to the store', 'review', [
    ['put-on-shoes', 'Shoes on'],
    ['seat-belt', 'Seat belt on'],
    ['store', 'Get our things'],
    ['line-up', 'Wait in line'],
    ['bank-card', 'Pay'],
    ['home', 'Go home'],
  ]),
];
