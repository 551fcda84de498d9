import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useStyles} from '../context/ThemeContext';
import {spacing} from '../styles/metrics';
import type {Theme} from '../styles/theme';
import {AppText} from './AppText';
import {Card} from './Card';
import {Icon, type IconDefinition} from './Icon';

interface SectionCardProps {
  icon: IconDefinition;
  title: string;
  /** A control at the end of the title row. */
  action?: ReactNode;
  children: ReactNode;
}

export function SectionCard({icon, title, action, children}: SectionCardProps) {
  const styles = useStyles(createStyles);

  return (
    <Card>
      <View style={styles.header}>
        <Icon icon={icon} size={17} />
        <AppText role="heading" variant="button" style={styles.title}>
          {title}
        </AppText>
        {action && <View style={styles.action}>{action}</View>}
      </View>
      {children}
    </Card>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingBottom: spacing.md,
      borderBottomWidth: 1,
      borderBottomColor: colors.divider,
    },
    title: {flex: 1},
    action: {marginVertical: -spacing.md, marginRight: -spacing.md},
  });
