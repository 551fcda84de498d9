import {faCircleExclamation} from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import {StyleSheet} from 'react-native';

import {useAnnouncement} from '../hooks/useAnnouncement';
import {spacing} from '../styles/metrics';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Row} from './Row';

/** An inline error. It renders nothing without a `message`. */
export function FieldError({message}: {message?: string | null}) {
  useAnnouncement(message);

  if (!message) {
    return null;
  }
  return (
    <Row style={styles.row}>
      <Icon icon={faCircleExclamation} size={14} color="danger" />
      <AppText
        role="alert"
        variant="label"
        color="danger"
        style={styles.message}>
        {message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {gap: spacing.sm},
  message: {flexShrink: 1},
});
