import {StyleSheet, View} from 'react-native';

import {useAnnouncement} from '../../hooks/useAnnouncement';
import {spacing} from '../../styles/metrics';
import type {Palette} from '../../styles/palettes';
import {AppText} from '../AppText';
import {Icon, type IconDefinition} from '../Icon';

interface OutcomeMessageProps {
  icon: IconDefinition;
  color: keyof Palette;
  title: string;
  message?: string;
}

/** The result of a dialog's work, which the screen reader announces. */
export function OutcomeMessage({
  icon,
  color,
  title,
  message,
}: OutcomeMessageProps) {
  useAnnouncement(title);

  return (
    <View style={styles.container}>
      <Icon icon={icon} size={44} color={color} />
      <AppText role="heading" variant="subtitle" align="center">
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText color="secondaryText" align="center">
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {alignItems: 'center', gap: spacing.sm},
});
