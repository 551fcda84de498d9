import {StyleSheet, View} from 'react-native';

import {useStyles} from '../../context/ThemeContext';
import {radii, spacing} from '../../styles/metrics';
import type {Theme} from '../../styles/theme';
import {AppText} from '../AppText';
import {Icon, type IconDefinition} from '../Icon';
import {Row} from '../Row';

const BADGE_SIZE = 32;

const iconColors = {
  success: 'onStatus',
  danger: 'onStatus',
  neutral: 'accent',
} as const;

export interface StatusRowProps {
  icon: IconDefinition;
  tone?: keyof typeof iconColors;
  title: string;
  message: string;
}

/** A round badge beside a title and a message. */
export function StatusRow({
  icon,
  tone = 'neutral',
  title,
  message,
}: StatusRowProps) {
  const styles = useStyles(createStyles);

  return (
    <Row style={styles.row}>
      <View style={[styles.badge, styles[tone]]}>
        <Icon icon={icon} size={15} color={iconColors[tone]} />
      </View>
      <View style={styles.text}>
        <AppText weight="medium">{title}</AppText>
        <AppText variant="label" color="secondaryText">
          {message}
        </AppText>
      </View>
    </Row>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    row: {alignItems: 'flex-start'},
    badge: {
      width: BADGE_SIZE,
      height: BADGE_SIZE,
      marginTop: spacing.xs,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.round,
    },
    success: {backgroundColor: colors.success},
    danger: {backgroundColor: colors.danger},
    neutral: {backgroundColor: colors.tint},
    text: {flex: 1},
  });
