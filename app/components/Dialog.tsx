import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import {useStyles} from '../context/ThemeContext';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useKeyboardLayout} from '../hooks/useKeyboardLayout';
import {radii, spacing, touchSizes} from '../styles/metrics';
import {SCRIM_COLOR} from '../styles/palettes';
import type {Theme} from '../styles/theme';
import {AppText} from './AppText';
import {FadeInView} from './FadeInView';
import {IconButton} from './IconButton';
import {Overlay} from './Overlay';

interface DialogProps {
  title: string;
  onClose: () => void;
  /** Set it where a stray tap beside the dialog would lose input or cancel work. */
  ignoresScrimPress?: boolean;
  /** The main buttons, which stay in view while the body scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A centered dialog, shown for as long as it is mounted. */
export function Dialog({
  title,
  onClose,
  ignoresScrimPress = false,
  footer,
  children,
}: DialogProps) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {isKeyboardVisible, isHeightLimited} = useKeyboardLayout();
  useAnnouncement(title);

  return (
    <Overlay onClose={onClose}>
      <FadeInView style={styles.scrim}>
        <Pressable
          aria-hidden
          disabled={ignoresScrimPress}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />

        <SafeAreaView
          edges={isKeyboardVisible ? ['top', 'left', 'right'] : undefined}
          style={[styles.safeArea, isHeightLimited && styles.compactSafeArea]}>
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            style={styles.dialog}>
            <View style={styles.header}>
              <AppText
                role="heading"
                variant="subtitle"
                align="center"
                numberOfLines={3}
                maxFontSizeMultiplier={1.5}
                style={styles.title}>
                {title}
              </AppText>
              <IconButton
                icon={faXmark}
                label={t('common.close')}
                onPress={onClose}
              />
            </View>
            <ScrollView
              bounces={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.body}>
              {children}
              {isHeightLimited && footer}
            </ScrollView>
            {footer && !isHeightLimited && (
              <View style={styles.footer}>{footer}</View>
            )}
          </View>
        </SafeAreaView>
      </FadeInView>
    </Overlay>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    scrim: {flex: 1, backgroundColor: SCRIM_COLOR},

    safeArea: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      padding: spacing.lg,
      pointerEvents: 'box-none',
    },
    compactSafeArea: {paddingVertical: 0},
    dialog: {
      width: '100%',
      maxWidth: 440,
      flexShrink: 1,
      overflow: 'hidden',
      borderRadius: radii.dialog,
      borderWidth: 1,
      borderColor: colors.divider,
      backgroundColor: colors.card,
    },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      padding: spacing.xs,
      borderBottomWidth: 1,
      borderBottomColor: colors.divider,
    },
    title: {
      flex: 1,
      marginLeft: touchSizes.standard,
      marginVertical: spacing.xs,
    },
    body: {padding: spacing.xl, gap: spacing.lg},
    footer: {
      gap: spacing.sm,
      paddingHorizontal: spacing.xl,
      paddingVertical: spacing.md,
      borderTopWidth: 1,
      borderTopColor: colors.divider,
    },
  });
