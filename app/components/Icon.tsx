import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {FontAwesomeIcon} from '@fortawesome/react-native-fontawesome';
import {memo} from 'react';
import {View} from 'react-native';

import {useTheme} from '../context/ThemeContext';
import type {Palette} from '../styles/palettes';

export type {IconDefinition};

interface IconProps {
  icon: IconDefinition;
  size?: number;
  color?: keyof Palette;
}

/** A decorative icon: the control around it carries the accessibility label. */
export const Icon = memo(function Icon({
  icon,
  size = 18,
  color = 'accent',
}: IconProps) {
  const {colors} = useTheme();

  return (
    <View aria-hidden>
      <FontAwesomeIcon icon={icon} size={size} color={colors[color]} />
    </View>
  );
});
