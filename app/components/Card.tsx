import {StyleSheet, View, type ViewProps} from 'react-native';

import {useStyles} from '../context/ThemeContext';
import {spacing} from '../styles/metrics';
import {createCardSurface} from '../styles/surfaces';
import type {Theme} from '../styles/theme';

export function Card({style, ...viewProps}: ViewProps) {
  const styles = useStyles(createStyles);
  return <View {...viewProps} style={[styles.card, style]} />;
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    card: {...createCardSurface(theme), padding: spacing.lg, gap: spacing.md},
  });
