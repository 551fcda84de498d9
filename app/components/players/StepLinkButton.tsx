import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {linkIcons} from '../../constants/linkIcons';
import type {StepLink} from '../../domain/records';
import {useDurationFormatter} from '../../hooks/useDurationFormatter';
import {radii, spacing} from '../../styles/metrics';
import {Button} from '../Button';
import {IconButton} from '../IconButton';

interface StepLinkButtonProps {
  link: StepLink;
  stepName: string;
  hasLabel: boolean;
  onPress: () => void;
}

/** Opens the activity that a step links to. */
export function StepLinkButton({
  link,
  stepName,
  hasLabel,
  onPress,
}: StepLinkButtonProps) {
  const {t} = useTranslation();
  const formatDuration = useDurationFormatter();
  const label =
    link.type === 'timer'
      ? formatDuration(link.durationSec)
      : t(`players.links.${link.type}`);
  const accessibilityLabel = t(`players.openLink.${link.type}`, {
    name: stepName,
    duration: label,
  });

  if (!hasLabel) {
    return (
      <IconButton
        variant="filled"
        icon={linkIcons[link.type]}
        label={accessibilityLabel}
        onPress={onPress}
      />
    );
  }
  return (
    <Button
      icon={linkIcons[link.type]}
      label={label}
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {paddingHorizontal: spacing.lg, borderRadius: radii.round},
});
