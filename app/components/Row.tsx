import {StyleSheet, View, type ViewProps} from 'react-native';

import {spacing} from '../styles/metrics';

/** Lays its children out horizontally, centered, with the standard gap. */
export function Row({style, ...viewProps}: ViewProps) {
  return <View {...viewProps} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
});
