import {Children, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../styles/metrics';

/** Puts buttons side by side, and stacks them where their labels do not fit. */
export function ButtonRow({children}: {children: ReactNode}) {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child => child && <View style={styles.cell}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  cell: {flexGrow: 1, minWidth: '40%', maxWidth: '100%'},
});
