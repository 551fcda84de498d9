import {StyleSheet, View} from 'react-native';

import {useStyles} from '../../context/ThemeContext';
import {radii, spacing} from '../../styles/metrics';
import type {Theme} from '../../styles/theme';
import {AppText} from '../AppText';
import {Icon, type IconDefinition} from '../Icon';
import {Row} from '../Row';

interface NoticeProps {
  icon: IconDefinition;
  isWarning?: boolean;
  title: string;
  message: string;
}

export function Notice({icon, isWarning = false, title, message}: NoticeProps) {
  const styles = useStyles(createStyles);

  return (
    <View
      style={[styles.notice, isWarning ? styles.warning : styles.information]}>
      <Row style={styles.heading}>
        <Icon icon={icon} size={15} color={isWarning ? 'danger' : 'accent'} />
        <AppText variant="label" weight="semibold" style={styles.title}>
          {title}
        </AppText>
      </Row>
      <AppText variant="label" color="secondaryText">
        {message}
      </AppText>
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    notice: {gap: spacing.xs, padding: spacing.md, borderRadius: radii.input},
    information: {backgroundColor: colors.tint},
    warning: {borderWidth: 1, borderColor: colors.danger},
    heading: {gap: spacing.sm},
    title: {flex: 1},
  });
