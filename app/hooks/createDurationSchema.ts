import type {TFunction} from 'i18next';
import {number} from 'yup';

import {MAX_TIMER_SEC} from '../constants/limits';

/** The form rule for a timer's duration in seconds. */
export function createDurationSchema(t: TFunction) {
  return number()
    .required()
    .min(1, t('validation.durationTooShort'))
    .max(MAX_TIMER_SEC, t('validation.durationTooLong'));
}
