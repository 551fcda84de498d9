import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing, touchSizes} from '../styles/metrics';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

interface ListRowProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  label: string;
  onPress: () => void;
  description?: string;
  /** The current value of the setting that the row opens. */
  value?: string;
  leading?: ReactNode;
  /** Replaces the chevron; null shows nothing. */
  trailing?: ReactNode;
  isDestructive?: boolean;
}

export function ListRow({
  label,
  onPress,
  description,
  value,
  leading,
  trailing = <Icon icon={faChevronRight} size={13} color="secondaryText" />,
  isDestructive = false,
  style,
  ...touchableProps
}: ListRowProps) {
  return (
    <Touchable
      aria-label={[label, description, value].filter(Boolean).join(', ')}
      {...touchableProps}
      onPress={() => onPress()}
      style={[styles.row, style]}>
      {leading}
      <View style={styles.text}>
        <AppText weight="medium" color={isDestructive ? 'danger' : 'text'}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="label" color="secondaryText">
            {description}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText
          variant="label"
          color="secondaryText"
          numberOfLines={1}
          style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: touchSizes.standard,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: {flex: 1},
  value: {maxWidth: '45%'},
});
