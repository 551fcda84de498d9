import type {TFunction} from 'i18next';

import {ApiError} from '../../services/api/errors';

const MINUTE_MS = 60_000;
const MINUTES_PER_HOUR = 60;

export function describeSignInError(t: TFunction, error: unknown): string {
  if (!(error instanceof ApiError)) {
    return t('signIn.errors.unavailable');
  }
  if (error.status === 429) {
    const minuteCount = Math.max(1, Math.ceil(error.retryAfterMs / MINUTE_MS));
    return minuteCount > MINUTES_PER_HOUR
      ? t('signIn.errors.rateLimitedHours', {
          hourCount: Math.ceil(minuteCount / MINUTES_PER_HOUR),
        })
      : t('signIn.errors.rateLimitedMinutes', {count: minuteCount});
  }
  if (error.code === 'invalid_email') {
    return t('signIn.errors.invalidEmail');
  }
  return error.status === 401
    ? t('signIn.errors.invalidCode')
    : t('signIn.errors.unavailable');
}
