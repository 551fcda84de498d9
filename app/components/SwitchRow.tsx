import {StyleSheet, View} from 'react-native';

import {useStyles} from '../context/ThemeContext';
import {radii} from '../styles/metrics';
import type {Theme} from '../styles/theme';
import {ListRow} from './ListRow';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** A switch whose whole row is the touch target. */
export function SwitchRow({value, onChange, ...rowProps}: SwitchRowProps) {
  const styles = useStyles(createStyles);

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
      }
    />
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    track: {
      width: 52,
      height: 32,
      justifyContent: 'center',
      borderRadius: radii.round,
      borderWidth: 2,
      borderColor: colors.outline,
    },
    trackOn: {backgroundColor: colors.fill, borderColor: colors.fill},
    thumb: {
      width: 20,
      height: 20,
      marginLeft: 4,
      borderRadius: radii.round,
      backgroundColor: colors.outline,
    },
    thumbOn: {
      width: 26,
      height: 26,
      marginLeft: 21,
      backgroundColor: colors.onFill,
    },
  });
