import {faPlay} from '@fortawesome/free-solid-svg-icons/faPlay';
import {StyleSheet, View} from 'react-native';

import {useStyles} from '../../context/ThemeContext';
import {radii, spacing, touchSizes} from '../../styles/metrics';
import {createRowCardSurface} from '../../styles/surfaces';
import type {Theme} from '../../styles/theme';
import {AppText} from '../AppText';
import {Icon, type IconDefinition} from '../Icon';
import {Thumbnail} from '../Picture';
import {ProgressBar} from '../ProgressBar';
import {Touchable} from '../Touchable';

interface ActivityCardProps {
  imageId: string | null;
  title: string;
  status: string;
  ratio: number;
  icon?: IconDefinition;
  accessibilityLabel: string;
  onPress: () => void;
}

/** Home's card for something in progress. */
export function ActivityCard({
  imageId,
  title,
  status,
  ratio,
  icon = faPlay,
  accessibilityLabel,
  onPress,
}: ActivityCardProps) {
  const styles = useStyles(createStyles);

  return (
    <Touchable
      aria-label={`${accessibilityLabel}, ${status}`}
      onPress={onPress}
      style={styles.card}>
      <Thumbnail imageId={imageId} />
      <View style={styles.details}>
        <AppText weight="semibold" numberOfLines={1}>
          {title}
        </AppText>
        <ProgressBar ratio={ratio} label={title} />
        <AppText variant="label" color="secondaryText" numberOfLines={1}>
          {status}
        </AppText>
      </View>
      <View style={styles.action}>
        <Icon icon={icon} color="onFill" />
      </View>
    </Touchable>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    card: createRowCardSurface(theme),
    details: {flex: 1, gap: spacing.xs},
    action: {
      width: touchSizes.standard,
      height: touchSizes.standard,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.round,
      backgroundColor: theme.colors.fill,
    },
  });
