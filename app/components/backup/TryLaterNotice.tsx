import {faClock} from '@fortawesome/free-solid-svg-icons/faClock';
import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useAnnouncement} from '../../hooks/useAnnouncement';
import {hasStatus} from '../../services/api/errors';
import {Notice} from './Notice';

const MINUTE_MS = 60_000;
const MINUTES_PER_HOUR = 60;

function describeCause(t: TFunction, error: unknown): string {
  if (!hasStatus(error, 429)) {
    return t('signIn.errors.unreachable');
  }
  const minuteCount = Math.max(1, Math.ceil(error.retryAfterMs / MINUTE_MS));
  return minuteCount > MINUTES_PER_HOUR
    ? t('signIn.errors.rateLimitedHours', {
        hourCount: Math.ceil(minuteCount / MINUTES_PER_HOUR),
      })
    : t('signIn.errors.rateLimitedMinutes', {count: minuteCount});
}

/** A sign-in failure that no change to the typed text would fix. */
export function TryLaterNotice({error}: {error: unknown}) {
  const {t} = useTranslation();
  const title = t('signIn.errors.tryLater');
  const message = describeCause(t, error);
  useAnnouncement(`${title}. ${message}`);

  return (
    <View accessible role="alert">
      <Notice icon={faClock} isWarning title={title} message={message} />
    </View>
  );
}
