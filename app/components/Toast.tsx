import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useStyles} from '../context/ThemeContext';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {radii, spacing} from '../styles/metrics';
import type {Theme} from '../styles/theme';
import {AppText} from './AppText';

/** Clears the tab bar and a screen's footer buttons. */
const BOTTOM_OFFSET = 88;

export function Toast({message}: {message: string}) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  useAnnouncement(message);

  return (
    <View style={[styles.container, {bottom: insets.bottom + BOTTOM_OFFSET}]}>
      <View style={styles.toast}>
        <AppText
          role="alert"
          variant="label"
          weight="medium"
          color="page"
          align="center">
          {message}
        </AppText>
      </View>
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    container: {
      position: 'absolute',
      left: spacing.lg,
      right: spacing.lg,
      alignItems: 'center',
      pointerEvents: 'none',
    },
    toast: {
      maxWidth: 480,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderRadius: radii.card,
      backgroundColor: colors.text,
    },
  });
