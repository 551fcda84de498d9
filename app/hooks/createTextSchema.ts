import type {TFunction} from 'i18next';
import {string} from 'yup';

import {countCodePoints} from '../domain/text';

/** The form rule for trimmed text of at most `maxLength` code points. */
export function createTextSchema(t: TFunction, maxLength: number) {
  return string()
    .trim()
    .defined()
    .test(
      'maxLength',
      t('validation.tooLong', {limit: maxLength}),
      text => countCodePoints(text) <= maxLength,
    );
}
