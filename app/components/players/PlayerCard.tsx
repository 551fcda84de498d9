import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';

import {useStyles} from '../../context/ThemeContext';
import {radii} from '../../styles/metrics';
import {createCardSurface} from '../../styles/surfaces';
import type {Theme} from '../../styles/theme';

interface PlayerCardProps {
  /** The width of the selection border, which is drawn inside so that nothing moves. */
  highlightWidth?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The card of a step, an option or a page. It fills its parent. */
export function PlayerCard({
  highlightWidth = 0,
  style,
  children,
}: PlayerCardProps) {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.frame}>
      <View style={[styles.card, style]}>{children}</View>
      {highlightWidth > 0 && (
        <View style={[styles.highlight, {borderWidth: highlightWidth}]} />
      )}
    </View>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    frame: {flex: 1},
    card: {
      ...createCardSurface(theme),
      flex: 1,
      overflow: 'hidden',
      borderRadius: radii.dialog,
    },
    highlight: {
      position: 'absolute',
      inset: 0,
      borderRadius: radii.dialog,
      borderColor: theme.colors.accent,
      pointerEvents: 'none',
    },
  });
