import type {ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {SafeAreaView, type Edge} from 'react-native-safe-area-context';

import {useStyles} from '../context/ThemeContext';
import {useKeyboardLayout} from '../hooks/useKeyboardLayout';
import {MAX_CONTENT_WIDTH, spacing} from '../styles/metrics';
import type {Theme} from '../styles/theme';
import {Header, type HeaderProps} from './Header';
import {TabBar} from './TabBar';

export interface ScreenProps extends HeaderProps {
  /**
   * `scroll`: a padded, scrolling column of limited width.
   * `fill`: a padded column that fills the screen, for players.
   * `bare`: no padding, for a child that scrolls by itself.
   */
  layout?: 'scroll' | 'fill' | 'bare';
  hasTabBar?: boolean;
  /** Gives the content the whole window: no header, padding or safe-area insets. */
  isFullScreen?: boolean;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen: header, safe areas, keyboard avoidance and tab bar. */
export function Screen({
  layout = 'scroll',
  hasTabBar = false,
  isFullScreen = false,
  footer,
  children,
  ...headerProps
}: ScreenProps) {
  const styles = useStyles(createStyles);
  const {isKeyboardVisible, isHeightLimited} = useKeyboardLayout();
  const edges: Edge[] =
    hasTabBar || isKeyboardVisible
      ? ['left', 'right']
      : ['left', 'right', 'bottom'];

  return (
    <View style={styles.page}>
      <KeyboardAvoidingView behavior="padding" style={styles.bare}>
        {!isFullScreen && <Header {...headerProps} />}
        <SafeAreaView edges={isFullScreen ? [] : edges} style={styles.bare}>
          {layout === 'scroll' ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={columnStyles.scrollContent}>
              {children}
            </ScrollView>
          ) : (
            <View style={styles[isFullScreen ? 'bare' : layout]}>
              {children}
            </View>
          )}
          {footer && (
            <View style={[styles.footerBar, isHeightLimited && styles.hidden]}>
              <View style={[columnStyles.column, styles.footer]}>{footer}</View>
            </View>
          )}
        </SafeAreaView>
      </KeyboardAvoidingView>
      {hasTabBar && <TabBar />}
    </View>
  );
}

const column = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
} as const;

/** The `scroll` layout's column, for the lists of `bare` screens. */
export const columnStyles = StyleSheet.create({
  column,
  scrollContent: {...column, flexGrow: 1, padding: spacing.lg, gap: spacing.md},
});

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    page: {flex: 1, backgroundColor: colors.page},
    bare: {flex: 1},
    fill: {
      flex: 1,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      gap: spacing.md,
    },
    hidden: {display: 'none'},
    footerBar: {borderTopWidth: 1, borderTopColor: colors.divider},
    footer: {
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      gap: spacing.sm,
    },
  });
