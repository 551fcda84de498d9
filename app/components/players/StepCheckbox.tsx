import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {StyleSheet} from 'react-native';

import {useStyles} from '../../context/ThemeContext';
import {touchSizes} from '../../styles/metrics';
import type {Theme} from '../../styles/theme';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';

interface StepCheckboxProps {
  label: string;
  isChecked: boolean;
  size: number;
  disabled?: boolean;
  onPress: () => void;
}

export function StepCheckbox({
  label,
  isChecked,
  size,
  disabled,
  onPress,
}: StepCheckboxProps) {
  const styles = useStyles(createStyles);

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={disabled}
      hitSlop={Math.max(0, (touchSizes.learner - size) / 2)}
      onPress={onPress}
      style={[
        styles.box,
        {
          width: size,
          height: size,
          borderRadius: size / 4,
          borderWidth: Math.round(size / 24),
        },
        isChecked && styles.checked,
      ]}>
      {isChecked && <Icon icon={faCheck} size={size / 2} color="onStatus" />}
    </Touchable>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    box: {
      alignItems: 'center',
      justifyContent: 'center',
      borderColor: colors.outline,
      backgroundColor: colors.card,
    },
    checked: {borderColor: colors.success, backgroundColor: colors.success},
  });
