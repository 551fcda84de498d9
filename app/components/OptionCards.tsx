import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useStyles} from '../context/ThemeContext';
import {radii, spacing} from '../styles/metrics';
import type {Theme} from '../styles/theme';
import {AppText} from './AppText';
import {Icon, type IconDefinition} from './Icon';
import {Touchable} from './Touchable';

interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconDefinition;
  /** Draws a sample above the label, in place of an icon. */
  renderPreview?: (color: 'onFill' | 'text') => ReactNode;
}

interface OptionCardsProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row of cards, one of which is selected. */
export function OptionCards<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: OptionCardsProps<Value>) {
  const styles = useStyles(createStyles);

  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onFill' : 'text';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.card, isSelected && styles.selected]}>
            {option.icon && <Icon icon={option.icon} size={20} color={color} />}
            {option.renderPreview?.(color)}
            <AppText
              variant="label"
              weight="medium"
              color={color}
              align="center"
              maxFontSizeMultiplier={1.4}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    row: {flexDirection: 'row', gap: spacing.sm},
    card: {
      flex: 1,
      minHeight: 76,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      paddingVertical: spacing.sm,
      paddingHorizontal: 2,
      borderRadius: radii.input,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.card,
    },
    selected: {backgroundColor: colors.fill, borderColor: colors.fill},
  });
