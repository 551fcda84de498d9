import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {useIsLandscape} from '../../hooks/useIsLandscape';
import {spacing} from '../../styles/metrics';
import {columnStyles} from '../Screen';

interface ToolLayoutProps {
  /** What the learner watches. It takes the height that the controls leave. */
  display: ReactNode;
  minDisplayHeight: number;
  /** The caregiver's controls. */
  children: ReactNode;
}

/**
 * Puts the controls under the display, or in landscape beside it, where they
 * scroll by themselves. Both layouts have one tree, so rotating keeps all state.
 */
export function ToolLayout({
  display,
  minDisplayHeight,
  children,
}: ToolLayoutProps) {
  const isLandscape = useIsLandscape();

  return (
    <ScrollView
      bounces={false}
      scrollEnabled={!isLandscape}
      contentContainerStyle={
        isLandscape ? styles.row : columnStyles.scrollContent
      }>
      <View
        style={
          isLandscape
            ? styles.sideDisplay
            : [styles.topDisplay, {height: minDisplayHeight}]
        }>
        {display}
      </View>
      <ScrollView
        scrollEnabled={isLandscape}
        nestedScrollEnabled
        style={isLandscape ? styles.sideControls : styles.bottomControls}
        contentContainerStyle={[
          styles.controls,
          isLandscape && styles.sidePadding,
        ]}>
        {children}
      </ScrollView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  topDisplay: {flexGrow: 1, flexShrink: 0, gap: spacing.md},
  sideDisplay: {
    flex: 1.2,
    flexDirection: 'row',
    gap: spacing.md,
    marginVertical: spacing.md,
  },
  bottomControls: {flexGrow: 0, flexShrink: 0},
  sideControls: {flex: 1},
  controls: {gap: spacing.md},
  sidePadding: {paddingVertical: spacing.md},
});
