import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import {useStyles, useTheme} from '../context/ThemeContext';
import {countCodePoints} from '../domain/text';
import {radii, spacing, touchSizes} from '../styles/metrics';
import type {Theme} from '../styles/theme';
import {AppText} from './AppText';
import {FieldError} from './FieldError';

/** The counter shows once the text is this close to `characterLimit`. */
const COUNTER_THRESHOLD_RATIO = 0.8;

export interface TextFieldProps extends Omit<TextInputProps, 'value'> {
  label: string;
  value: string;
  isLabelHidden?: boolean;
  error?: string;
  /** Shows a counter near the limit. Longer text is kept, for the form to reject. */
  characterLimit?: number;
  leading?: ReactNode;
  trailing?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  characterLimit,
  leading,
  trailing,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles(createStyles);
  const {colors, isDark} = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.field, containerStyle]}>
      {!isLabelHidden && (
        <AppText variant="label" weight="semibold" color="secondaryText">
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          !!error && styles.invalid,
        ]}>
        {leading && <View style={styles.leading}>{leading}</View>}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.secondaryText}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            style,
          ]}
        />
        {trailing}
      </View>
      <FieldError message={error} />
      {characterLimit !== undefined && (
        <CharacterCounter text={inputProps.value} limit={characterLimit} />
      )}
    </View>
  );
}

function CharacterCounter({text, limit}: {text: string; limit: number}) {
  const {t} = useTranslation();
  const length = countCodePoints(text);

  if (length < limit * COUNTER_THRESHOLD_RATIO) {
    return null;
  }
  return (
    <AppText
      variant="caption"
      color={length > limit ? 'danger' : 'secondaryText'}
      align="right">
      {t('common.characterCount', {length, limit})}
    </AppText>
  );
}

const createStyles = ({colors, typography}: Theme) =>
  StyleSheet.create({
    field: {gap: spacing.xs},
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: radii.input,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.card,
    },
    focused: {
      borderColor: colors.accent,
      boxShadow: `0 0 0 1px ${colors.accent}`,
    },
    invalid: {
      borderColor: colors.danger,
      boxShadow: `0 0 0 1px ${colors.danger}`,
    },
    leading: {paddingLeft: spacing.md},
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: touchSizes.standard,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      fontFamily: typography.body.fontFamily,
      fontSize: typography.body.fontSize,
      color: colors.text,
      outlineWidth: 0,
      outlineStyle: 'solid',
    },
    multiline: {
      minHeight: 112,
      paddingVertical: spacing.md,
      lineHeight: typography.body.lineHeight,
      textAlignVertical: 'top',
    },
  });
